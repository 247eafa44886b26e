import { Card } from '../../../components/Card';
import { summarizeChanges } from '../../../domain/compare';
import { formatInteger } from '../../../domain/text';
import { useDepthUnit } from '../../../hooks/useStores';
import { RelatedRigRow } from './RelatedRigRow';

/** The variants of a rig, each with what it changes and its results. */
export function VariantsCard({ rig, variants }) {
  const depthUnit = useDepthUnit();

  return (
    <Card title="Variants" trailingText={formatInteger(variants.length)}>
      {variants.map((variant) => (
        <RelatedRigRow
          key={variant.rig.id}
          item={variant}
          title={variant.rig.variantName ?? variant.rig.name}
          changesText={summarizeChanges(rig, variant.rig, depthUnit)}
          compareParameters={{ leftRigId: rig.id, rightRigId: variant.rig.id }}
        />
      ))}
    </Card>
  );
}

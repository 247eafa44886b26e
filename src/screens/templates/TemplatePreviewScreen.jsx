import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RigDiagram } from '../../components/diagram/RigDiagram';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { COMPONENT_TYPE_LABELS } from '../../domain/labels';
import { UPGRADE_REASONS } from '../../domain/plan';
import { formatSpeciesAndStyle } from '../../domain/rigs';
import { getRigTemplate, listLockedTypes } from '../../domain/templates/rigTemplates';
import { usePlanGate } from '../../hooks/usePlanGate';
import { useIsPremium } from '../../hooks/useStores';

function describeFreePlan(lockedTypes) {
  if (lockedTypes.length === 0) {
    return 'The free plan fills in every part and length, and the size and color of hooks and lures.';
  }
  const partNames = lockedTypes.map((type) => `a ${COMPONENT_TYPE_LABELS[type].toLowerCase()}`);
  return `This rig has ${partNames.join(' and ')}, so saving it needs Premium.`;
}

/** Shows the classic rig of the parameter `templateId`, and prefills the Rig Editor with it. */
export function TemplatePreviewScreen({ navigation, route }) {
  const { checkCapacity, checkFeature } = usePlanGate();
  const isPremium = useIsPremium();
  const template = getRigTemplate(route.params.templateId);
  const lockedTypes = listLockedTypes(isPremium, template);
  const isLocked = lockedTypes.length > 0;

  async function openEditor() {
    if (isLocked && !checkFeature(UPGRADE_REASONS.componentType)) return;
    if (!(await checkCapacity({ rigCount: 1 }))) return;
    const parameters = { templateId: template.id };
    if (navigation.getState().routes.some(({ name }) => name === 'RigEditor')) {
      navigation.popTo('RigEditor', parameters, { merge: true });
    } else {
      navigation.popToTop();
      navigation.navigate('RigEditor', parameters);
    }
  }

  return (
    <Screen
      title={template.name}
      subtitle={formatSpeciesAndStyle(template)}
      onBack={navigation.goBack}
      footer={
        <BottomBar>
          <Button title="Use this rig" icon={isLocked ? 'lock-closed' : 'create-outline'} onPress={openEditor} />
        </BottomBar>
      }
    >
      <ScrollContent>
        <AppText color="textSecondary">{template.summary}</AppText>
        {!isPremium && (
          <Notice icon={isLocked ? 'lock-closed-outline' : undefined} message={describeFreePlan(lockedTypes)} />
        )}
        <RigDiagram components={template.components} />
        <Card title="Tying and fishing it">
          <AppText>{template.notes}</AppText>
        </Card>
        <AppText variant="small" color="textSecondary">
          Sizes are a starting point. Check your local rules on hooks, baits and weights.
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

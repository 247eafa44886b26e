import { array, constantFrom, record } from 'fast-check';
import { ATTACHMENT_LABELS, COMPONENT_TYPE_LABELS, STYLE_LABELS } from '../../src/domain/labels';
import { buildRig } from './builders';

const optionalText = constantFrom(null, 'Black & White', 'black and white', 'Äsche', '4/0');

const componentFields = record({
  type: constantFrom(...Object.keys(COMPONENT_TYPE_LABELS)),
  description: constantFrom('', 'Palomar', 'Bead'),
  color: optionalText,
  size: optionalText,
  material: optionalText,
  lengthText: optionalText,
  attachmentType: constantFrom(...Object.keys(ATTACHMENT_LABELS)),
});

/** Rigs from a small set of values, so that two of them often match in part. */
export const rigArbitrary = record({
  species: optionalText,
  style: constantFrom(...Object.keys(STYLE_LABELS)),
  conditions: record({ clarity: constantFrom(null, 'clear', 'muddy'), depthM: constantFrom(null, 0, 3.81) }),
  components: array(componentFields, { maxLength: 12 }),
}).map(buildRig);

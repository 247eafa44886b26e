// The rules for the content of each record type. Forms, services, sync and restore all validate with these schemas.
import { z } from 'zod';
import {
  ATTACHMENT_LABELS,
  CLARITY_LABELS,
  COMPONENT_TYPE_LABELS,
  STYLE_LABELS,
  TIME_OF_DAY_LABELS,
  WIND_LABELS,
} from './labels';
import {
  MAX_COMPONENT_COUNT,
  MAX_DEPTH_METRES,
  MAX_DURATION_MINUTES,
  MAX_LENGTHS,
  MAX_SESSION_COUNT_VALUE,
  MAX_TAG_COUNT,
  MAX_UTC_OFFSET_MINUTES,
} from './limits';
import { countCodePoints, formatInteger, isStorableText } from './text';

/** The largest magnitude of a timestamp: the end of the year 9999. */
const MAX_TIMESTAMP = 253402300799999;
const COUNT_MESSAGE = `Enter a whole number from 0 to ${formatInteger(MAX_SESSION_COUNT_VALUE)}.`;
const DURATION_MESSAGE = 'Enter a time from 1 minute to 7 days.';
const CONFIDENCE_MESSAGE = 'Choose your confidence, from 1 to 5 stars.';

const createEnumSchema = (labels) => z.enum(Object.keys(labels));
const createIntegerSchema = (minimum, maximum, message) => z.int(message).min(minimum, message).max(maximum, message);

const createTextSchema = (maxLength) =>
  z
    .string()
    .refine((text) => countCodePoints(text) <= maxLength, `Use at most ${formatInteger(maxLength)} characters.`)
    .refine(isStorableText, 'This text has a character that cannot be saved.');

/** A lower-case UUID. */
export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
/** Unix milliseconds. */
export const timestampSchema = z.int().min(-MAX_TIMESTAMP).max(MAX_TIMESTAMP);
const positionSchema = z.int32().min(0);
const countSchema = createIntegerSchema(0, MAX_SESSION_COUNT_VALUE, COUNT_MESSAGE);

const conditionsSchema = z.object({
  clarity: createEnumSchema(CLARITY_LABELS).nullable(),
  wind: createEnumSchema(WIND_LABELS).nullable(),
  depthM: z.number().min(0).max(MAX_DEPTH_METRES).nullable(),
  timeOfDay: createEnumSchema(TIME_OF_DAY_LABELS).nullable(),
});

const componentSchema = z.object({
  id: idSchema,
  type: createEnumSchema(COMPONENT_TYPE_LABELS),
  description: createTextSchema(MAX_LENGTHS.description),
  color: createTextSchema(MAX_LENGTHS.color).nullable(),
  size: createTextSchema(MAX_LENGTHS.size).nullable(),
  material: createTextSchema(MAX_LENGTHS.material).nullable(),
  lengthText: createTextSchema(MAX_LENGTHS.lengthText).nullable(),
  attachmentType: createEnumSchema(ATTACHMENT_LABELS),
  position: positionSchema,
});

/** The content of a rig, its components included. */
export const rigContentSchema = z.object({
  parentRigId: idSchema.nullable(),
  name: createTextSchema(MAX_LENGTHS.name).min(1, 'Give this rig a name.'),
  variantName: createTextSchema(MAX_LENGTHS.variantName).nullable(),
  species: createTextSchema(MAX_LENGTHS.species).nullable(),
  style: createEnumSchema(STYLE_LABELS),
  tags: z.array(createTextSchema(MAX_LENGTHS.tag).min(1)).max(MAX_TAG_COUNT, `Use at most ${MAX_TAG_COUNT} tags.`),
  placeLabel: createTextSchema(MAX_LENGTHS.placeLabel).nullable(),
  notes: createTextSchema(MAX_LENGTHS.rigNotes).nullable(),
  conditions: conditionsSchema,
  createdAt: timestampSchema,
  components: z.array(componentSchema).max(MAX_COMPONENT_COUNT, `A rig holds at most ${MAX_COMPONENT_COUNT} parts.`),
});

const sessionContentSchema = z
  .object({
    rigId: idSchema,
    startedAt: timestampSchema,
    utcOffsetMinutes: createIntegerSchema(-MAX_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES),
    durationMinutes: createIntegerSchema(1, MAX_DURATION_MINUTES, DURATION_MESSAGE).nullable(),
    catches: countSchema,
    bites: countSchema,
    misses: countSchema,
    catchNotes: createTextSchema(MAX_LENGTHS.catchNotes).nullable(),
    confidence: createIntegerSchema(1, 5, CONFIDENCE_MESSAGE),
    conditions: conditionsSchema,
    notes: createTextSchema(MAX_LENGTHS.sessionNotes).nullable(),
  })
  .refine(({ misses, bites }) => misses <= bites, {
    path: ['misses'],
    message: 'Misses cannot exceed bites.',
    // By default zod skips this check while any other field is invalid, such as an unset confidence.
    when: ({ value }) => Number.isInteger(value?.misses) && Number.isInteger(value?.bites),
  });

const photoContentSchema = z.object({
  rigId: idSchema,
  contentHash: z.string().regex(/^[0-9a-f]{64}$/),
  caption: createTextSchema(MAX_LENGTHS.caption).nullable(),
  position: positionSchema,
});

/** The content schema of each record type. */
export const CONTENT_SCHEMAS = { rig: rigContentSchema, session: sessionContentSchema, photo: photoContentSchema };

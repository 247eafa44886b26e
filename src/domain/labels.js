// Each enumeration maps its stored values, in display order, to the text that the angler reads.

export const STYLE_LABELS = { spin: 'Spin', fly: 'Fly', bait: 'Bait', troll: 'Troll', jig: 'Jig', other: 'Other' };

/** In the usual order on the line, from the rod to the end. */
export const COMPONENT_TYPE_LABELS = {
  rod: 'Rod',
  reel: 'Reel',
  mainLine: 'Main line',
  float: 'Float',
  weight: 'Weight',
  other: 'Other part',
  swivel: 'Swivel',
  leader: 'Leader',
  knot: 'Knot',
  hook: 'Hook',
  lure: 'Lure',
  bait: 'Bait',
};

export const COMPONENT_FIELD_LABELS = {
  description: 'Description',
  color: 'Color',
  size: 'Size',
  material: 'Material',
  lengthText: 'Length or spacing',
  attachmentType: 'Attachment',
};

export const ATTACHMENT_LABELS = { fixed: 'Fixed', sliding: 'Sliding', dropper: 'Dropper' };

export const CLARITY_LABELS = { clear: 'Clear', stained: 'Stained', muddy: 'Muddy' };

export const WIND_LABELS = { calm: 'Calm', light: 'Light', moderate: 'Moderate', strong: 'Strong' };

export const TIME_OF_DAY_LABELS = {
  dawn: 'Dawn',
  morning: 'Morning',
  midday: 'Midday',
  afternoon: 'Afternoon',
  dusk: 'Dusk',
  night: 'Night',
};

export const CONDITION_LABELS = { clarity: 'Water', wind: 'Wind', depthM: 'Depth', timeOfDay: 'Time of day' };

export const CONFIDENCE_LABELS = { 1: 'Very low', 2: 'Low', 3: 'Fair', 4: 'Good', 5: 'Very high' };

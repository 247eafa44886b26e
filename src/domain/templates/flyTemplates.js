import { createDropperPart, createPart } from './templateParts';

/** The templates of the style fly. */
export const FLY_TEMPLATES = [
  {
    id: 'dry-dropper',
    name: 'Dry-dropper',
    species: 'Rainbow trout',
    style: 'fly',
    summary: 'A dry fly that carries a nymph and shows its takes.',
    notes:
      'Treat only the dry fly with floatant. Let both flies drift without drag, and lift the rod when the dry fly stops or dips. Check that two flies are allowed on your water.',
    components: [
      createPart('rod', '5-weight fly rod', { size: '9 ft' }),
      createPart('reel', 'Fly reel'),
      createPart('mainLine', 'Floating fly line', { size: 'WF5F', color: 'Olive' }),
      createPart('knot', 'Loop to loop'),
      createPart('leader', 'Tapered leader', { size: '4X', lengthText: '9 ft' }),
      createPart('knot', 'Improved clinch'),
      createPart('lure', 'Foam hopper dry fly', { size: '#10', color: 'Tan' }),
      createPart('knot', 'Improved clinch, on the bend of the hook'),
      createPart('leader', 'Tippet', { size: '5X', material: 'Fluorocarbon', lengthText: '24 in' }),
      createPart('knot', 'Improved clinch'),
      createPart('lure', 'Bead-head Pheasant Tail nymph', { size: '#16', color: 'Brown' }),
    ],
  },
  {
    id: 'euro-nymph',
    name: 'Euro nymph',
    species: 'Grayling',
    style: 'fly',
    summary: 'Two weighted nymphs under the rod tip, on a tight line.',
    notes:
      'Put the heavier nymph on the point. Cast upstream, hold the sighter just clear of the water and follow the flies down. Lift at any pause. Check that two flies are allowed on your water.',
    components: [
      createPart('rod', '3-weight nymph rod', { size: '10 ft' }),
      createPart('reel', 'Fly reel'),
      createPart('mainLine', 'Level nymph line', { size: '0.55 mm' }),
      createPart('knot', 'Nail knot'),
      createPart('leader', 'Level nylon butt', { size: '0.22 mm', lengthText: '3.5 m' }),
      createPart('knot', 'Blood knot'),
      createPart('leader', 'Two-color sighter', { size: '0.20 mm', color: 'Pink and yellow', lengthText: '50 cm' }),
      createPart('other', 'Tippet ring, clinch knot on each side', { size: '2 mm' }),
      createPart('leader', 'Upper tippet', { size: '0.14 mm', lengthText: '1 m' }),
      createPart('knot', 'Triple surgeon’s knot, lower tag left long'),
      createDropperPart('leader', 'Tag of that knot', { lengthText: '15 cm' }),
      createDropperPart('knot', 'Davy knot'),
      createDropperPart('lure', 'Hare’s Ear nymph', { size: '#16', color: 'Tan' }),
      createPart('leader', 'Point tippet', { size: '0.14 mm', lengthText: '50 cm' }),
      createPart('knot', 'Davy knot'),
      createPart('lure', 'Tungsten Perdigon nymph', { size: '#14', color: 'Olive' }),
    ],
  },
  {
    id: 'streamer',
    name: 'Sink-tip streamer',
    species: 'Brown trout',
    style: 'fly',
    summary: 'A short leader that keeps a big fly deep.',
    notes:
      'The loop knot lets the fly swim freely. Cast toward the far bank, let the tip sink and strip with pauses. Set the hook with the line hand, not the rod.',
    components: [
      createPart('rod', '6-weight fly rod', { size: '9 ft' }),
      createPart('reel', 'Fly reel'),
      createPart('mainLine', 'Sink-tip fly line', { size: 'WF6F/S' }),
      createPart('knot', 'Loop to loop'),
      createPart('leader', 'Stiff butt section', { size: '20 lb', lengthText: '2 ft' }),
      createPart('knot', 'Blood knot'),
      createPart('leader', 'Fluorocarbon tippet', { size: '12 lb', lengthText: '2 ft' }),
      createPart('knot', 'Non-slip loop'),
      createPart('lure', 'Woolly Bugger streamer', { size: '#6', color: 'Olive' }),
    ],
  },
];

const splitList = (text) => text.split(/,\s+/);

const COLORS =
  splitList(`Black, White, Clear, Chartreuse, Green pumpkin, Silver, Gold, Red, Orange, Yellow, Green, Olive,
  Brown, Blue, Pink, Purple, Pearl, Firetiger, Watermelon, Junebug, Black and blue, Perch, Motor oil, Copper, Brass,
  Bronze, Black nickel, Glow, Smoke, Tan`);

/** The built-in suggestions for each kind of term, the most common first. The kinds are those of listRigTerms. */
export const COMMON_TERMS = {
  species: splitList(`Largemouth bass, Pike, Brown trout, Perch, Carp, Walleye, Smallmouth bass, Rainbow trout, Zander,
    Crappie, Bluegill, Channel catfish, Striped bass, Sea bass, Atlantic salmon, Chinook salmon, Coho salmon, Steelhead,
    Sea trout, Brook trout, Lake trout, Cutthroat trout, Arctic char, Grayling, Muskellunge, Yellow perch, Spotted bass,
    White bass, Blue catfish, Flathead catfish, Wels catfish, Sturgeon, Roach, Rudd, Bream, Tench, Barbel, Chub, Asp,
    Redfish, Speckled trout, Snook, Tarpon, Bonefish, Bluefish, Flounder, Halibut, Plaice, Cod, Pollack, Mackerel,
    Whiting, Wrasse, Mullet, Snapper, Grouper, Tuna, Mahi-mahi`),
  tag: splitList('river, lake, surf, boat, ice, finesse, weedless, topwater, deep, night, winter, summer'),
  color: COLORS,
  material: splitList(`Fluorocarbon, Monofilament, Braid, Nylon, Wire, Lead, Tungsten, Tin, Brass, Carbon steel,
    Stainless steel, Soft plastic, Plastic, Balsa, Foam, Rubber, Glass, Graphite, Fiberglass`),
  'description:rod': splitList('Spinning rod, Casting rod, Fly rod, Float rod, Feeder rod, Surf rod, Trolling rod'),
  'description:reel': splitList('Spinning reel, Baitcaster, Fly reel, Free-spool reel, Line-counter reel, Centerpin'),
  'description:mainLine': splitList('Braid, Monofilament, Fluorocarbon, Floating fly line, Sinking fly line, Backing'),
  'description:leader': splitList('Fluorocarbon leader, Mono leader, Wire trace, Tapered leader, Tippet, Shock leader'),
  'description:hook': splitList('Offset worm hook, Jig head, Octopus hook, Circle hook, Treble hook, Wide-gap hook'),
  'description:lure': splitList(`Paddle-tail shad, Crankbait, Jerkbait, Spinner, Spinnerbait, Spoon, Skirted jig,
    Plastic worm, Stick bait, Popper, Dry fly, Nymph, Streamer`),
  'description:bait': splitList('Worm, Live minnow, Maggots, Sweetcorn, Boilie, Cut bait, Deadbait, Leech, Shrimp'),
  'description:weight': splitList('Split shot, Bullet weight, Egg sinker, Drop-shot weight, Pyramid sinker, Feeder'),
  'description:float': splitList('Slip bobber, Fixed bobber, Waggler, Stick float, Pencil float, Strike indicator'),
  'description:swivel': splitList('Barrel swivel, Snap swivel, Ball-bearing swivel, Three-way swivel'),
  'description:knot': splitList(`Palomar, Improved clinch, Uni knot, Double uni, FG knot, Alberta knot, Albright,
    Non-slip loop, Surgeon’s knot, Blood knot, Snell, Trilene knot, Knotless knot, Davy knot, Nail knot, Dropper loop,
    Perfection loop, Loop to loop, Stop knot`),
  'description:other': splitList('Bead, Float stop, Snap, Split ring, Tippet ring, Lead clip, Sinker slide, Diver'),
};

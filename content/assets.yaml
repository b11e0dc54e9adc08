# Every asset that a script may name. The checker requires each to exist and to be used.

# place: { lighting: the light that sprites take }. File: backgrounds/<place>-<lighting>.webp.
# Only a `moon` lighting shows the moon. It is full, so use it within two days of 3 July, 1 August
# or 31 August. `storm` is the typhoon night of 31 August; `overcast` is the day before it.
backgrounds:
  # The ferry pier, outside the Ring's southern gate: ticket hut, bollards, the ferry.
  pier: { noon: day, sunset: sunset, overcast: grey }
  # Shops, the shaved-ice stand, a postbox, the one tram; the Ring closes the end of the street.
  high-street: { noon: day, sunset: sunset, night: night, rain: grey }
  # Mrs Oda's front room: counter, curtains, milk fridge, low table, radio, folded photographs.
  bathhouse: { day: day, night: lamp }
  # Six mats above the boiler: futon, fan, a window that faces the wall.
  itsuki-room: { day: day, night: night }
  # The top of the Ring by Gate Nine. `starlight` is the blackout under the Milky Way.
  wall-walk: { noon: day, sunset: sunset, night: night, moon: night, starlight: dark, storm: dark }
  # Inside Gate Nine: the hand crank and its pawl, the pit's hatch, Koharu's workbench.
  crank-room: { day: day, night: lamp, storm: alarm }
  # Under the hatch: ladder, sea door, pipes, an old tide line near the ceiling.
  valve-pit: { lamp: lamp, storm: dark }
  # A brick shed on the embankment, with Pump One, fish crates and a work lamp.
  pump-house: { day: day, night: lamp }
  # Under water, with the crossing bell on its mast. `roofs` is half drained, by day.
  low-quarter: { noon: day, dusk: sunset, night: night, fog: night, roofs: day }
  # The same streets in silt: open doors, tide lines, the crossing hut.
  dry-quarter: { noon: day, sunset: sunset, storm: dark }
  # The pool and the cradles. `dark` is the blackout; `alarm` is on the generator.
  sounder-hall: { lit: water, dark: dark, alarm: alarm }
  # Sayo's desk and the chart tables. `archive` is the sealed stacks behind them, at night.
  chart-room: { day: day, night: lamp, archive: night }
  # One room: a bed behind a curtain, a chair, a window. `rain` is a wet dawn.
  clinic: { day: day, night: night, rain: grey }
  # Steps, gate and shrine above the town. `festival` is the Star Festival, in evening drizzle.
  shrine-hill: { noon: day, sunset: sunset, night: night, festival: lamp }
  # The inner harbour. `regatta` is the tub race.
  quay: { noon: day, sunset: sunset, regatta: day, fireworks: night, lanterns: lamp }
  # The tower's studio. `dark` is without mains power, by one bicycle lamp.
  radio-booth: { day: day, night: lamp, moon: lamp, dark: dark }
  # The siren's horns, its lever and the aerial, above the whole Ring.
  tower-roof: { noon: day, dawn: sunset, night: night, storm: dark }
  # Koharu's inner sea: her old house, with fish in the kitchen.
  sea-house: { shallows: day, shelf: water, trench: night }
  # Sayo's inner sea: a library of tide tables under ice.
  sea-library: { shallows: day, shelf: water, trench: night }
  # Noemi's inner sea: a night tram running over open water.
  sea-tram: { shallows: lamp, shelf: water, trench: night }

# Files: sprites/<character>-<outfit>.webp, and sprites/<character>-<expression>[-blink].webp.
sprites:
  koharu: &heroine
    outfits: [everyday, festival]
    expressions: [neutral, smile, laugh, sad, angry, surprised, blush, tearful]
  sayo: *heroine
  noemi: *heroine
  hatori: { outfits: [everyday], expressions: [neutral, angry, surprised, sad] }
  oda: { outfits: [everyday], expressions: [neutral, smile, angry, sad] }
  daigo: { outfits: [everyday], expressions: [neutral, laugh, surprised, sad] }
  reiko: { outfits: [everyday], expressions: [neutral, smile, sad, surprised] }
  pinch: { outfits: [everyday], expressions: [neutral, smile, surprised] }

# File: pictures/<id>.webp. Each is shown first in its `chapter`.
pictures:
  the-ring: { chapter: prologue, title: The Ring }
  the-reading: { chapter: prologue, title: The Reading }
  four-children: { chapter: prologue, title: Four on the Wall }
  milky-way: { chapter: a2, title: Under the Milky Way }
  gate-stopped: { chapter: a4, title: 'The Gate, Stopped' }
  watch-repair: { chapter: a5, title: One Glove Off }
  doorpost: { chapter: a7, title: The Doorpost }
  storm-crank: { chapter: a9, title: The Crank }
  bare-hands: { chapter: a9, title: Bare Hands }
  ballast: { chapter: a9, title: Ballast }
  surfacing: { chapter: b2, title: Surfacing }
  sunk-tub: { chapter: b3, title: Within Tolerance }
  bedside: { chapter: b4, title: Visiting Hours }
  number-split: { chapter: b7, title: Long Division }
  trench-floor: { chapter: b9, title: The Bottom of the Trench }
  margin-of-error: { chapter: b9, title: Margin of Error }
  long-watch: { chapter: b9, title: The Long Watch }
  wish: { chapter: c1, title: Unsigned }
  fog-boat: { chapter: c3, title: The Boat in the Fog }
  archive-fireworks: { chapter: c5, title: The Archive Window }
  lantern: { chapter: c6, title: The Lantern }
  lever: { chapter: c9, title: The Lever }
  all-clear: { chapter: c9, title: All Clear }
  long-wave: { chapter: c9, title: Long Wave }

# In album order. File: music/<id>.m4a.
tracks:
  tidelock: { title: Tidelock } # The title theme.
  ferry-weather: { title: Ferry Weather } # Arrivals, departures, open air.
  okinose-morning: { title: Okinose Morning } # The town by day.
  bathhouse-rules: { title: Bathhouse Rules } # Home, meals, Mrs Oda.
  spoon-thief: { title: Spoon Thief } # Farce: Pinch, Daigo.
  hold-this: { title: Hold This, heroine: koharu }
  significant-figures: { title: Significant Figures, heroine: sayo }
  slack-water: { title: Slack Water, heroine: noemi }
  tub-race: { title: Tub Race } # Races and chases.
  nineteen-minutes: { title: Nineteen Minutes } # Stars, stillness, two people.
  low-quarter: { title: The Low Quarter } # Loss, old places.
  three-burglars: { title: Three Burglars } # Sneaking and scheming.
  lanterns: { title: Lanterns } # Confession, mourning.
  shallows: { title: Shallows }
  shelf: { title: Shelf }
  trench: { title: Trench }
  far-side: { title: Far Side } # Starts by itself in a far-side passage.
  the-quiet: { title: The Quiet } # Unease, a truth coming out.
  falling-glass: { title: Falling Glass } # Danger on its way, quarrels.
  gate-nine: { title: Gate Nine } # The climax.
  september: { title: September } # Aftermath, endings.
  fifteenth-night: { title: Fifteenth Night } # The credits.

# Loops under a scene. File: ambience/<id>.m4a.
ambiences: [sea, cicadas, crickets, rain, storm, crowd, pump, hum, underwater, static]

# Played once, with a line. File: sounds/<id>.m4a.
sounds:
  - ferry-horn
  - tram-bell
  - crossing-bell
  - bicycle-bell
  - siren
  - crank
  - gate-groan
  - clank
  - pinch
  - spoon
  - whistle # Noemi's tune.
  - whistle-fail # Itsuki: all air.
  - whistle-new # Itsuki, badly, a tune of his own.
  - radio-tune
  - tape-click
  - telephone
  - knock
  - door
  - cup-break
  - splash
  - oars
  - power-down
  - power-up
  - dive
  - heartbeat
  - watch-tick
  - paper
  - slap
  - firework
  - thunder

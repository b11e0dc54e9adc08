# Each ending's picture has the same id. `syncRate` is Itsuki's rate afterwards.
bare-hands:
  {
    title: Bare Hands,
    syncRate: 64.0,
    hint: 'Koharu still does both jobs alone. Let her lean on you, and never take the work out of her hands.',
  }
ballast:
  {
    title: Ballast,
    syncRate: 97.3,
    hint: 'There is a summer in which Koharu never learns to lean on anyone. Keep your distance to read it.',
  }
margin-of-error:
  {
    title: Margin of Error,
    syncRate: 64.0,
    hint: 'Sayo still trusts only what she can prove. Be exact with her, and let her keep her "Ask another".',
  }
long-watch:
  {
    title: The Long Watch,
    syncRate: 97.3,
    hint: 'There is a summer in which Sayo settles her account alone. Keep your distance to read it.',
  }
all-clear:
  {
    title: All Clear,
    syncRate: 66.6,
    hint: 'Noemi still holds on too hard. Listen for the true thing among the lies, and leave her the silence.',
  }
long-wave:
  {
    title: Long Wave,
    syncRate: 66.6,
    hint: 'There is a summer in which Noemi cannot let go of the line. Keep your distance to read it.',
  }

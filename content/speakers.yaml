# A script writes the key, capitalised (`Oda:`); the name box shows the value.
itsuki: Itsuki
koharu: Koharu
sayo: Sayo
noemi: Noemi
hatori: Hatori
oda: Mrs Oda
daigo: Daigo
reiko: Reiko
tatsuo: Tatsuo
pinch: Pinch
# Townspeople; bible/ledger.md says who they are.
deckhand: Deckhand
tamura: Mr Tamura
nagi: Mrs Nagi
hirano: Mr Hirano
kuroda: Dr Kuroda
isobe: Mr Isobe
misaki: Mrs Isobe
postmistress: Postmistress
conductor: Conductor
examiner: Examiner
guard: Guard
inspector: Inspector
father: Dad
# Parts without a name.
nurse: Nurse
technician: Technician
foreman: Foreman
fisherman: Fisherman
priest: Priest
listener: Listener
man: Man
woman: Woman
boy: Boy
girl: Girl
crowd: Crowd
voice: Voice
radio: Radio
loudspeaker: Loudspeaker
postcard: Postcard
unknown: '???'

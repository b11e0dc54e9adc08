# The one list of secrets. Scripts mark the lines with `@near <id>` and `@reveal <id>`.
# `question` and `near` show before the secret is known, so they must not hint at `answer`.
# `icon` is an Ionicons name.

wish:
  title: The wish
  icon: star
  hiddenIn: a1
  revealedIn: c1
  question: Who wants him gone?
  near: An unsigned wish asks for him to go home before the tide.
  answer: Noemi wrote it, and cried while she tied it.
blackout:
  title: The blackout
  icon: flash-off
  hiddenIn: a2
  revealedIn: b2
  question: Can one pump put out a whole town?
  near: The grid fails as Pump One starts. Koharu scrubs baths for a month.
  answer: It was Sayo's forbidden solo dive. She let Koharu take the blame.
crates:
  title: The crates
  icon: cube
  hiddenIn: a3
  revealedIn: c4
  question: Why does the sea bring the right parts?
  near: Just what they need keeps washing up in fish crates. Koharu calls it luck.
  answer: The Low Quarter's families never blamed her. They order her parts by song request.
gate:
  title: The gate
  icon: hand-left
  hiddenIn: a4
  revealedIn: b4
  question: What stopped Gate Nine?
  near: With no power and no brake, it halts a hand's breadth from Koharu.
  answer: Reiko is awake inside the Sounder. It cost her a year of her strength.
wait:
  title: The thirty minutes
  icon: hourglass
  hiddenIn: a7
  revealedIn: c7
  question: Why did Koharu wait?
  near: The log shows thirty minutes between her hand on the crank and the first turn.
  answer: He made her promise to wait for the bell. She begged him the whole time.
bicycle:
  title: The bicycle
  icon: bicycle
  hiddenIn: b1
  revealedIn: a1
  question: Who mended the bicycle?
  near: The wreck is mended overnight. Sayo credits Institute maintenance.
  answer: Koharu did it. Her hands set the brakes left-handed without being told.
stamps:
  title: The stamps
  icon: mail
  hiddenIn: b3
  revealedIn: c2
  question: What are all the stamps for?
  near: Sayo buys stamps every day, for journals, and despises the radio.
  answer: She is Decimal Point, the show's funniest and loneliest correspondent.
watch:
  title: The watch
  icon: time
  hiddenIn: b5
  revealedIn: a5
  question: Why is the watch running?
  near: Lost in the archive, it comes back to her desk, ticking.
  answer: Koharu pocketed it before the guard came, and sat up all night over it.
invitation:
  title: The invitation
  icon: document-text
  hiddenIn: b6
  revealedIn: a6
  question: What did Sayo say on the quay?
  near: He sees the slap from too far off to hear. Sayo calls it accurate.
  answer: Sayo forged his invitation, having read that diving would harm him.
director:
  title: The report
  icon: reader
  hiddenIn: b8
  revealedIn: c8
  question: Whom does the report name?
  near: Hatori locks Sayo out, and files a report on the person responsible.
  answer: It names himself. He has read the tide tables to Reiko every dawn for seven years.
swim:
  title: The swim test
  icon: water
  hiddenIn: c1
  revealedIn: b1
  question: How did he pass the swim test?
  near: He sinks, and is posted as passed. Noemi says that she hexed the examiner.
  answer: Sayo changed the record. She calls it the first false figure of her life.
voice:
  title: The voice
  icon: radio
  hiddenIn: c2
  revealedIn: b3
  question: Who reads the tides on the dead channel?
  near: Its heights are above the official ones, and always right.
  answer: It is Sayo, leaking the true forecasts to the one person who would use them.
bell:
  title: The bell
  icon: notifications
  hiddenIn: c3
  revealedIn: a3
  question: Who rings the drowned bell?
  near: The drowned bell rings every week. Noemi takes it for her grandfather.
  answer: Koharu heard her on the air, and rows out on Fridays to ring it.
whistle:
  title: The tune
  icon: musical-note
  hiddenIn: c6
  revealedIn: b7
  question: What is Noemi sorry for?
  near: He fails to whistle her tune once more. She apologises, and will not say why.
  answer: She kept one memory back, of him teaching it to her. In that gap he grew into himself.
slate:
  title: The slate
  icon: tablet-landscape
  hiddenIn: c8
  revealedIn: a8
  question: What is in the towel?
  near: Koharu brings Noemi something wrapped in a towel. Noemi keeps it to herself.
  answer: Tatsuo's last duty slate. The hut was his own idea, and her siren was correct.

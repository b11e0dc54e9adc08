@ids 541
@title Decimal Point #1
@recap A voice on a dead channel gives Noemi the true tides, and her best correspondent turned out to be Sayo. When the town went dark, Itsuki pedalled the show on to the air and saw every torch go looking for him. #2

== the-typed-ones
@date 9 July
@bg radio-booth night
@music slack-water
@ambience hum
@sfx paper
Postcard: Dear Slack Water. A colleague has said "see you later". I have now been available for six hours. At what point may I go home? Decimal Point. #3
Noemi read it out quite straight, and then had to put a record on and lie with her face on the desk. #4
Noemi (laugh): Available. Oh, my ribs. Oh, I'd like to keep them in a hutch. #5
Itsuki: How long have they been writing? #6
Noemi (smile): Three years in November. One a day, Sundays included. They've got their own wall. #7
It was the stretch between the window and the ladder. Every other card in the room was stuck up anyhow. These she had pinned in rows, out of respect. #8
I'd been reading them in the dull parts of the dredger. #9
Postcard: I have been told to treat myself. I have done so, and the symptoms persist. #10
Postcard: Today I waved back at a person who was cleaning a window. We are both going to have to live here. #11
Postcard: My recipe serves four. I have written to the publisher. #12
Postcard: I bought a plant for company. It has turned to face the other way. I understand that this is to do with the light. #13
Itsuki: Who is it? #14
Noemi (angry): Wash your mouth out. #15
Itsuki: You know who all the others are. You call Bad Knee "Mr Goto" when you're tired. #16
Noemi (neutral): The others have handwriting. This one's typed, and the postmistress has been bribed or moved. It's the only thing on this island I don't know. #17
Noemi (smile): Have you any idea what that's worth? It's like having a spare room. #18
Itsuki: You must have a picture in your head. #19
Noemi (neutral): About seventy. Retired from something with drawers. One egg cup. A long, clean, disappointed face, like a horse that's been to university. #20
She brought the fader up. #21
Noemi (smile): Go home, Decimal Point. "Later" isn't a time, it's a sort of noise. But it was good of you to wait, and I'd have come. #22
Noemi (neutral): Now, it's ten to one, so let's see what the stars have got against us. #23
She felt in the raincoat and came up with the back of a seed packet. #24
Noemi (neutral): Pisces. Towards noon on Saturday, you'll feel a sudden urge to take your nets off the bottom step. Give in to it. #25
Noemi (neutral): Taurus, a tall dark stranger will come under the door of the ice house. About a hand deep. Put the salt on a shelf. #26
Noemi (neutral): Virgo, love is in the air, and your van is on the slipway. Only one of those can be helped. #27
Noemi (neutral): All other signs, nothing will ever happen to you. Your lucky number is two point nought nine. #28
I had sat through a week of these. I had noticed that nobody was ever going to come into money, and that the zodiac seemed to live very near the harbour. #29
Itsuki: Yesterday's lucky number was two point nought six. #30
Noemi (neutral): Luck's building. It's the time of the month. #31
Itsuki: I'm a Gemini. You've never done Gemini. #32
Noemi (neutral): Gemini's on the first floor. Gemini's got nothing to worry about. #33
We'd had our second dive that morning. I had brought up a ticket, and she had come out of the water with her mouth tight and gone straight off to write a card. #34
That night's third lie was to be a long one about a kite, and a policeman's hat. I've still got it. It's very good. #35
But before the wages there was always the log, and I had noticed something about that, too. #36
Every night at closedown she took off her headphones, and every night she missed one ear. #37
She'd sit there, writing "Nothing to report" with her right hand. And her left would be down by her knee, with a stub of pencil, on a seed packet. #38

== channel-nought
@date 10 July
@bg radio-booth night
@music off
@ambience hum
On Friday I left my own headphones on. I didn't hide it. I just sat there in them, with my hands folded. #39
Noemi (neutral): Show's over, Caller. #40
Itsuki: My ears are cold. #41
Noemi (neutral): It's July. #42
The second hand came up toward the top. She looked at it, and at me, and blew her fringe out of her eyes. #43
Noemi (neutral): If you scream, do it into the egg boxes. #44
@sfx radio-tune
@ambience static
She reached under the desk, to a grey marine set I had been using as a footrest, and turned its dial down past the last number to where the paint was still new. #45
Noemi (neutral): Channel nought. It was for the lightship. They towed the lightship away before I was born. #46
There was nothing on it but a long, soft hiss. #47
Then the hiss leaned back to make room. #48
@music the-quiet
@near voice
Voice: Sunday. High water, thirteen twenty-one. Two point one two metres. #49
It wasn't a man or a woman. Each word was the same size, and had been set down separately, with tongs. #50
Voice: The published figure is one point nine seven. Monday. High water, fourteen oh eight. Two point one four. The published figure is one point nine nine. #51
Voice: The lower fish steps will cover. The ice house will take water at the north door. #52
Voice: That is all. #53
The hiss closed over it. But the carrier stayed on for a few seconds more, as if someone were standing in a doorway. Then that went too. #54
@farside voice sayo
  @bg chart-room night
  @show sayo neutral
  The cassette had run out. Sayo sat with one finger on the switch, and did not lift it. #55
  The synthesiser had been built to read out instruments. It had a vocabulary of two hundred and six words, and she had been through them all. #56
  It could say "ice house", because there was a sensor there. It could say "caution", "repeat" and "negligible". #57
  It could not say "good night". The nearest it had was "conditions fair until morning". #58
  She had typed that on the seventeenth of May, and looked at it, and deleted it. It was not always going to be true. #59
  A transmitter has no way of telling whether it is heard. For the first four nights she had read the sea's intentions to the inside of a cupboard. #60
  On the fifth, she had walked to work past the slipway, and every van on it had been moved up two metres. Someone was saying that it was because of Virgo. #61
  @show sayo angry
  Virgo. Two decimal places, smuggled out at the risk of prison, and that was what Urabe had done with them. #62
  @show sayo smile
  Compliance had been ninety-six per cent. The Institute's own warnings had never managed thirty. #63
  Four seconds. Five. It was a waste of current. She lifted her finger. #64
  @bg radio-booth night
@end
I found that I had picked my feet up off the footrest. #65
Noemi (smile): Isn't it lovely? Every night at one, since May. I was looking for Argentina. #66
Itsuki: Who is it? #67
Noemi (neutral): It's the lightship keeper. They forgot to tell him when they towed it. He's still out there at the same height, with his legs crossed. #68
Itsuki: Two point one two. That's what was on my ticket yesterday. I read it out to the technician. #69
Noemi (neutral): And he wrote it on a form, and it went to the Board, and it came back fifteen centimetres shorter. They always do. They shrink in the post. #70
Itsuki: Why would anyone shrink a tide? #71
Noemi (neutral): I expect if it's over two metres somebody has to buy a wall. #72
Itsuki: Has it ever been wrong? #73
Noemi (sad): Not by the thickness of a biscuit. Fifty-five nights. Always higher than the paper, and always right. #74
I thought of the voice in the empty machine, on my first day. But that one had been tired, and had had a throat. This one had never been out in the air. #75
Itsuki: So you've got the only true forecast on the island, and you dress it up as horoscopes. #76
Noemi (neutral): It's an offence to broadcast an unofficial tide. Section twelve. There's nothing in the Act about Pisces. #77
She was turning the seed packet over and over. It was for radishes. #78
Noemi (neutral): Go on, then. You're Institute. You've got a little card with your photo on. What are you going to do? #79
@choice #80
* [+5] "Could Gemini help carry the salt?" #81
  Noemi (surprised): Gemini? #82
  Itsuki: It's a lot of sacks for one Taurus. #83
  Noemi (smile): "Gemini will meet an old man in an ice house, and hurt his back." Yes. I can see it quite clearly. #84
  She wrote it down. Then she pushed the grey set toward me with her boot, so that I could have my footrest back. #85
* [-2] "Tell people straight. They've a right to know." #86
  Noemi (neutral): Straight. "The sea's coming, everybody, get out of bed." #87
  Itsuki: If it is. #88
  Noemi (angry): And they all run about in the dark, on their hips, because I said so. No, thank you. I don't do alarms. #89
  It was the first time I had heard her finish a sentence without a curl on the end. #90
* [0] "We could trace it. You'd only need two aerials." #91
  Noemi (neutral): You can find out what's in a hen with a knife, too. #92
  Itsuki: Aren't you curious? #93
  Noemi (neutral): Dreadfully. It's one of my few pleasures. I'm not having it cured. #94
@end
@music slack-water
Itsuki: That's two things you don't know, then. You said Decimal Point was the only one. #95
Noemi (neutral): I said on this island. The lightship's offshore. #96
She switched the set off, and patted it. #97
Noemi (sad): I do say thank you. I do the lamp twice, when you've gone. I don't suppose it's looking, it only goes the one direction. #98
Itsuki: So does yours. #99
Noemi (neutral): Yes, well. That's how I know it likes to be thanked. #100

== the-fish-steps
@date 12 July
@bg quay noon
@music okinose-morning
@ambience sea
I wanted to see it come true. Noemi said that was morbid, and that she'd be asleep, and was on the quay before me with two deckchairs. #101
It was ten to one on a blazing Sunday. Behind the harbour office, the official tide table hung in its frame, saying there was nothing to see. #102
All round it, in no hurry, the town was lifting its skirts. #103
Nagi: Up! Top shelf, all of it! Mind the eels! Come on, you lumps, it's in my stars! #104
Fisherman: Shift your chair, lad. I want to get the van out. #105
Itsuki: Is the tide going to come over, then? #514
Fisherman: Paper says not. #515
Itsuki: So why are you moving it? #516
Fisherman: Lost one in April. Eight years I'd been paying for it. Paper said not then, too. #517
He backed it up the slip. Coming down again on foot, he left a parcel of whelks on Noemi's deckchair, without looking at her or slowing down. #518
Itsuki: Do they know? #106
Noemi (neutral): Know what? #107
Itsuki: That it isn't astrology. #108
Noemi (neutral): Mrs Nagi was born in October, Caller. She became a Pisces in May, when she saw which way things were going. #109
Itsuki: So they all know, and you know that they know, and nobody says. #110
Noemi (smile): If he says thank you, I've committed an offence. If he leaves some whelks, he's left some whelks. #111
At eighteen minutes past, the harbour reached the place where the newspaper said it would stop. It seemed to read the notice. Then it came up another step. #112
It slid across the bottom of the quay, as thin as a sheet, looked in at the north door of the ice house, found the salt on a shelf, and went away again. #113
Noemi lifted her boots for it without opening her eyes. #114
But her sleeve had been pressed over her mouth since a quarter past. She only took it away when the ice house door had dried. #519
Itsuki: You said it's never wrong. #520
Noemi (sad): It isn't. But I've got to copy it down. I make my sevens like ones, Caller. I think about that a good deal, round about four in the morning. #521
Hatori (neutral): Miss Urabe. #115
He was standing on a bollard, with his trouser cuffs dry, holding a measuring pole. #116
Hatori (neutral): It has been brought to my attention that the harbour has once again been cleared in advance of an event that was not forecast to occur. #117
Noemi (neutral): Did it occur? #118
Hatori (sad): Officially the quay is damp. #119
Hatori (neutral): For information. The Board is sending an inspector on the twenty-third. He has an interest in unlicensed transmissions, and no star sign. #120
Noemi (neutral): Everybody's got one. #121
Hatori (neutral): I have met him. In addition, I am asked to say that the Institute does not listen to your programme. #122
Noemi (smile): What are you, Director? Just in case. #123
Hatori (sad): Capricorn. I keep some boxes in the basement. #124
Noemi (neutral): I'd have a change of scene about the seventeenth. #125
He wrote that on his clipboard. Then he turned and checked me over for damp, as he did whenever we met. #126
Hatori (neutral): Amagai. Name three things that you did at the age of eight. #127
Itsuki: Fell asleep in a wheelbarrow. Got a bead up my nose. And, um. #128
It was odd. I could feel the shelf, and my hand going along it. #129
Noemi (neutral): He flew a kite into a policeman. #130
Itsuki: No, that's one of yours. That was Thursday's. Oh, I know, I won a goldfish. #131
Hatori looked at Noemi. Noemi looked at the inside of her hood. #132
Hatori (sad): There are no further items. #133
@hide hatori
He got down off the bollard and walked away through the last of the water, not bothering about his cuffs. #134
Itsuki: He's always setting me these little quizzes. #135
Noemi (sad): He's lonely. Do you want an ice? I want an ice. I'm going to sit here and want it until you go. #136
When I came back she had taken her boots off, and was sitting with her feet on the wet stone. #137
It was slack water. The boats had all stopped pointing the same way. #392
The boots stood side by side. I hadn't realised before that they weren't a pair. One was a good deal more faded, and had a different tread. #138
Itsuki: Your boots don't match. #139
Noemi (neutral): I always buy them one at a time. I lost one once, and I've never really got back in step. #140
She had freckles on her feet. I don't know why that should have been such a piece of news. #141
Noemi (neutral): You're staring at the talent. #142
@choice #143
* [0] "I was thinking you should get more sun." #144
  Noemi (neutral): I had some in April. #145
  Itsuki: You could take the coat off. It's thirty degrees. #146
  Noemi (neutral): It's only on loan. I'd hate to be not wearing it when he wants it back. #147
* [-2] "What happened to the other boot?" #148
  Noemi (smile): It married a Norwegian. #149
  Itsuki: No, but when did you— #150
  Noemi (neutral): They've two little galoshes. We get a card at New Year. #151
  She put both boots back on, though there was a good ten minutes of slack still to go. #152
* [+5] Take my own shoes off. #153
  It meant putting my feet on a part of the world that had recently been sea. I did it one toe at a time. #154
  Noemi (surprised): There's nearly a millimetre there, Caller. #155
  Itsuki: I've got a certificate for forty metres. #156
  Noemi (laugh): So you have. Look at him go. #157
  We sat there until the boats swung round. At some point the edge of her foot arrived against the edge of mine, and was cold, and stayed. #158
@end
@echo swim sayo
  @show sayo sad
  From the tide gauge, Sayo could see that Amagai's chair was one point four metres from the edge, and that the water there was five metres deep. #159
  On paper he could swim. She had put it there. She had therefore been carrying nine metres of rope in her briefcase since the third of July. #160
  She read the gauge several more times, until he had gone home. #161
@end

== the-understudy
@date 13 July
@bg radio-booth night
@music spoon-thief
@ambience hum
On Monday night I got to the top of the stairs and found somebody in my chair, wearing my headphones, with his knees up round his ears. #393
Daigo (laugh): And it's a surprise call-up for Manabe! He was only delivering a gasket, and he's been told he has a face for it! #394
Noemi (neutral): Ah, Caller. This is awkward. I've been meaning to have a word about your future with the organisation. #395
Itsuki: I'm being sacked? #396
Noemi (neutral): You're being set free. I've written you a reference. It's got you a job already, as a matter of fact, I took the liberty. #397
@sfx paper
It was with a station in the mountains, three hundred kilometres from the sea, that broadcast mainly to people with goats. They could start me on Wednesday. #398
It was a real letter. She had been to the library, and looked them up, and telephoned, in the daytime. They were offering more than the Institute. #399
The reference was pinned behind. It said that I was punctual, and had saved her from a bear. #400
Itsuki: This must have taken you ages. #401
Noemi (neutral): It's a wonderful opening. They've got a second microphone. #402
We had dived that morning. She'd come up with her hands cupped, as if there were something swimming in them, and hadn't spoken to me since. #403
Itsuki: I think it's only fair to see how the new man shapes. #404
I said it because I was sure that he'd be terrible. I sat down in the cormorant's chair to enjoy it. #522
@sfx radio-tune
He was superb. He found every record first go. He got Bad Knee off the line in a minute and a half, with a stretch for the hamstring. #523
Daigo (neutral): He's loving it here, to be honest. It's indoors, and nobody's timed him. He's rung his mum, and she's going to try and get it on the car radio. #524
By twenty past I had read the letter again, and was wondering what goats like to listen to. #525
Noemi (smile): Isn't he a treasure, listeners? You'll hardly notice the join. Manabe, I've got to hunt for the ghost story. Fill. Just tell them what you can see. #526
Daigo (laugh): Thanks, Noemi! Well, it's a small ground, but it's packed. Lot of egg boxes. Amagai's on the bench, and he looks sick, he's taken it very hard. #527
Itsuki: I'm fine. #528
Daigo (neutral): Says he's fine. And here's Urabe, looking for her book. It's in her hand. She's had a glance at the bench. That's her fourteenth tonight. #529
Noemi (surprised): Do the view. There's a window. #530
Daigo (neutral): Fifteen. She's made two teas, and you'd expect one to go to the new signing, but no, it's gone out wide. She's turned the handle round for a left-hander. #531
Noemi (angry): It's a mug, it has to point somewhere. #532
Daigo (sad): And you have to ask about the selection. Because she's got what she wanted, and I was here at eleven, and she was sat under that desk with her hood— #533
@sfx tape-click
The dredger came in at the fourth verse, very loud. #534
@music off
Noemi (neutral): Manabe, what was that? #535
Daigo (surprised): It's only what was going on. #536
Noemi (angry): On the wireless? With people listening? We've never had anything of the kind. You're sacked. #537
Daigo (sad): Was it the hamstring? #538
Noemi (sad): No. You were much the best we've had. Take a fish. #539
He chose a small one. He hung the headphones round my neck on his way past, and we heard him on the stairs, saying that it was a cruel game. #540
I drank the tea. I was careful not to look at the handle, or under the desk. #541
@hide daigo
@music slack-water
We finished the show. At one the grey set gave us Wednesday and Thursday, with tongs, and said that that was all, and lingered, and went. #419
Noemi stayed bent over her seed packet. #420
Noemi (neutral): You'd like goats. They've got sideways eyes, they never look straight at anything. It'd be just like here. #421
Itsuki: Have I done something wrong? #422
Noemi (sad): No. You're the best lamp I ever had. You laugh through your nose, so that it doesn't get on the air. #423
Noemi (sad): I just think that a person should leave while he's still got all his things. #424
Itsuki: I've only got two jumpers and a compass. #425
Noemi (neutral): They need an answer by tomorrow. I've done you one. It only wants posting. #426
It was stamped, and it said that I'd be delighted. She had got my handwriting very well, even the smear. #427
She held it out across the desk. She had hold of rather a lot of it, for someone handing a thing over. #428
@choice #429
* [0] "I can't. I'm wanted in the mountains, over the bear." #430
  Noemi (surprised): It had family? #431
  Itsuki: It was a magistrate. #432
  Noemi (smile): Oh, how stupid of me. And I've gone and put it in writing. #433
  Itsuki: You weren't to know. #434
  Noemi (neutral): Never mind. If it's only the mountains that are the trouble, I'll try the plains. #435
  She steamed the stamp off, over the kettle. It had been a nice bit of business, and she still didn't know whether I wanted to stay. #436
* [-2] "If you want me gone, say so, and I'll go." #437
  Noemi (neutral): I want you gone. #438
  It came out pat. We both waited to see what I would do. #439
  Itsuki: I didn't think you'd say it. #440
  Noemi (sad): I can say anything, Caller. It's no way to find things out. Oh, sit down, you look like a hatstand. #441
* [+5] Take the other end of the envelope, and don't pull. #442
  We sat there with it between us. It would have come away if either of us had sneezed. #443
  Noemi (blush): You're supposed to take it. #501
  Itsuki: You're supposed to let go. #502
  Noemi (blush): It's the gum. It's a very close night. #503
  Itsuki: I like it here, Noemi. I wake up in the morning and work out how long it is until the stairs. #504
  In the end I let go, and she said that since I'd been so obstinate she would have to keep it. It went under the short leg of the desk. #444
* [+5 far voice] "Who'd help you say thank you to the lightship?" #445
  Itsuki: I've been thinking. It can't hear on nought, but it might have an ordinary radio. You could tell it that the salt's dry. #446
  Noemi (surprised): On the air? In front of everybody? #447
  Itsuki: It could be a star sign. I just think it sounds like someone who never gets told how things came out. #448
  Noemi (smile): "To the thirteenth sign, who sits up late. Nobody's lost so much as a sock." #449
  She wrote it on the back of my acceptance, which spoiled it for posting. The next night the carrier stayed on for nine seconds. #450
@end
Noemi (neutral): It's so unlike you, this staying. You were never any trouble to get rid of when we were married. #493
Itsuki: We were married? #494
Noemi (neutral): It was in the spring. We were very happy. And then one evening you said that you were just going out for batteries, and you'd only be five minutes. #495
Itsuki: What size? #496
Noemi (sad): The little thin ones. I've kept your dinner in the oven. #497
Itsuki: I expect there was a queue. #498
Noemi (neutral): That's what I tell the neighbours. I don't want to hear any more about it until you've got them in your hand. #499
I put it down as one of that night's three. Later on, I'm not sure why, I copied it on to my shopping list. #500
Noemi (neutral): I shall keep trying, you know. It's nothing personal. I've got a very promising thing in the pipeline with a circus. #451
Itsuki: I'd be hurt if you didn't. #452
Noemi (neutral): Wet your lips, then, since you're here. #453

== gutters
@date 14 July
@bg radio-booth night
@music off
@ambience hum
On Tuesday there was no card from Decimal Point. #459
Noemi had me turn the bag inside out. She looked in the fish. She sent Pinch down all eighty-eight stairs with a torch, and he came back with a spoon. #460
Noemi (neutral): Well, it doesn't matter in the least. People have lives. I've often heard it said. #461
Itsuki: Has it happened before? #462
Noemi (neutral): They once sent one from under an anaesthetic. #463
She had already left the place for it in the running order, a little oblong with nothing in it. She kept going over the outline. #464
@sfx radio-tune
@music slack-water
Noemi (neutral): It's ten past twelve, and none of you has an excuse. And now, at the usual time, we come to, we have here a very interesting card about gutters. #465
It was mainly measurements. She read it in the voice of someone at a graveside, and then, since there was time, she read it again. #466
At half past she went to the window, and took the binoculars, which she considered unsporting. #467
Noemi (sad): Forty. So they've got their light on. But then you would have, wouldn't you, if you had fallen down in the evening? #468
Itsuki: It's only one day. #469
Noemi (sad): Mrs Kanda was only one day. She used to send in a recipe every Friday, always the same recipe. One week she didn't, and I thought, oh good. #470
Noemi (sad): It was the Monday before I went round. That's why there's a round. #471
Itsuki: Was she— #472
Noemi (sad): She'd been on the floor behind the wardrobe for three nights, with the wireless on. She could hear me doing the cormorants. She's not walked since. #473
Itsuki: How old were you? #506
Noemi (sad): Fourteen. She says that I kept her going. She thanks me for it, every Monday. #507
I had been taking the show for a thing she did instead of getting up. It hadn't occurred to me that she was calling the register. #508
She moved the binoculars along, a window at a time. #474
Noemi (sad): And I can't go round to this one. That's the catch, with a spare room. You can't tell if it's on fire. #475
Itsuki: You could ask. On the air. #476
Noemi (neutral): They'd die. It'd be like shouting "Who's a pretty boy?" at a heron. #477
Itsuki: Then ask for the thing next to it. #478
She lowered the glasses, and looked at me through them from the wrong end, to see me in perspective. #479
Noemi (surprised): Who taught you that? #480
Itsuki: A district nurse. #481
The record was running out. She got back to the desk with one boot in the waste-paper basket. #482
Noemi (neutral): Before the stars, an engineering test. I'm told that pi is exactly three. If anyone's alive who objects to that, would they please turn their light off and on. #483
We both ran for the window, and jammed. #484
For a moment there was nothing. Then, somewhere over toward the hill, just outside where either of us was looking, something blinked. It did it very crossly. #485
Noemi (laugh): There! Did you see where it was? #486
Itsuki: No. #487
Noemi (smile): Nor did I. Oh, thank goodness, on both counts. #488
She stayed where she was, wedged, with her shoulder in my armpit and her breath making a patch on the glass. #489
Noemi (sad): So they're not behind a wardrobe. They're just not speaking to me. #490
Noemi (sad): I expect it was something I said. It's bound to have been, statistically. #491
Itsuki: Would you do all this if I missed a night? #509
Noemi (neutral): Certainly not. I'd assume you had got the ferry, and be delighted. #510
Itsuki: Right. #511
Noemi (sad): You might just flash your light, though. If you ever think of it. You're fourth from the chimney. #512
I did it that night, off and on, feeling an idiot. Up on the rock, after a dignified interval, the tower blinked. #513

== postage-due
@date 15 July
@bg high-street noon
@music spoon-thief
@ambience cicadas
On Wednesday I went down for the post by myself, and the postmistress shut the hatch behind me and turned the sign round. #164
Postmistress: I've a difficulty. It's been on my conscience since Monday night, next to the string. #165
She laid a typed card on the counter, face down, and pointed at the corner. There was nothing there. #166
Postmistress: Nine hundred and seventy-one cards, and every stamp on as square as a tile. And now this. #167
Itsuki: I'll pay for it. What is it, sixty? #168
Postmistress: You will not. I don't believe it was meant to go. I think it was in the same pocket as the one that was, and the wrong one came out. #169
Itsuki: How can you tell? #170
Postmistress: I've sorted it. I've sorted it four or five times. #171
She blew her nose. #172
Postmistress: And there's been nothing since, so the party's found the other one in their pocket, and knows. They'll be lying awake waiting to hear it read out. #173
Itsuki: Can't you give it back to them? #174
Postmistress: And have them know that I know? They'd never buy another stamp. No, it needs to be somebody of no importance. #175
Itsuki: But I don't know who it is. #176
Postmistress: And I can't tell you. I took an oath. I can only ask you, as a separate matter, to drop this parcel of typewriter ribbons at the address on the label. #177
Itsuki: That's not very separate. #178
Postmistress: It's a different piece of string. #179
@bg black
I didn't look at the label. I thought that if I just carried the parcel about for long enough, some other solution would turn up. #180
@bg high-street noon
@sfx pinch
Pinch (neutral): Click. #181
Itsuki: Don't. It's a moral problem. #182
Pinch took it out of my hand, scanned it with one eye, and set off up the street with it held over his head. It's what he was for, originally. #183
@hide pinch
I followed at a distance, with the card in my shirt pocket, against the spanner. It had turned over in there. It was going to be very hard not to have seen it. #184
@choice #185
* [set c2_read_card] Read it, and be done. #186
  I read it in the doorway of the ironmonger's. It took four seconds. #187
  Then I stood and looked at a display of mousetraps until the man came out and asked if I'd been bereaved. #188
* [set c2_spared_card] Button the pocket. #189
  I did up the button. I'd never used it before, and had to open the hole with my thumbnail. #190
  All the way up the hill I could feel the card there, being about something. #191
@end
We passed the old people's flats, where I had expected to stop. We passed the retired bank manager's, and the house of a man who did look rather like a horse. #192
Pinch went in at the gate of the Tide Institute. #193
I thought: Hatori. Of course. The poor man. I had my face all ready. #194
But we went by the Director's door as well, and down the corridor, and he put the parcel on a mat and knocked with his elbow. #195

== return-to-sender
@bg chart-room day
@music significant-figures
@ambience hum
@sfx knock
Sayo (neutral): Amagai. You are not mine. If you are lost, the way out is the way in, reversed. #196
She looked dreadful. Her parting was at least two degrees off. #197
Itsuki: I've brought your typewriter ribbons. #198
Sayo (neutral): They are for labels. #199
Itsuki: There's a lot of that about. #200
There was a plant on the filing cabinet. It was facing the other way. #201
I think that she saw me see it. She put down her pencil, and lined it up with the edge of the desk, and then there was nothing else left to line up. #202
I took out the card and laid it in front of her, picture side up. It was the one of the Institute, with the dolphin. #203
Itsuki: It hasn't got a stamp. So it couldn't be delivered. It's never been near the tower. #204
Sayo (surprised): She has not seen it. #205
Itsuki: No. #206
Sayo (sad): I listened to the whole of the item on gutters. I thought that she was working up to it. #207
Sayo (angry): And then that remark about pi. I was in bed. I had to get out. #492
@reveal stamps
Sayo (blush): Yes. Very well. I am Decimal Point. I should be obliged if you would look at the wall for a moment. #208
I looked at the wall. Behind me a tin opened, and a wrapper, and then, after a pause, another wrapper. #209
Sayo (neutral): You may resume. #210
Itsuki: You told Daigo that radio was a way of being interrupted by people who aren't there. #211
Sayo (neutral): I stand by that. #212
Itsuki: You're the funniest person on the island. She's got you on a wall, in rows. #213
Sayo (angry): I am not funny. That is what is so galling. The first one was a genuine enquiry. #214
Sayo (neutral): I wished to know how long one has to keep a birthday card. She read it out, and had to stop in the middle. I thought that she was choking. #215
Sayo (sad): I had not heard her make that noise since I was twelve. I did not know that I had been keeping track. #216
Sayo (neutral): So I sent another, as a control. #217
Itsuki: And nine hundred more. #218
Sayo (neutral): I merely write down what has happened that day, as accurately as I can. It appears to be hilarious. #219
She turned the card over by its edges. #220
@if c2_read_card
  Sayo (neutral): You have read this. #221
  Itsuki: Outside the ironmonger's. I'm sorry. #222
  Sayo (sad): Thank you for not rounding that down. Then it can do no further harm to hear how it sounds. #223
@elif c2_spared_card
  Sayo (surprised): There is the print of a button on this. You have not read it. #224
  Itsuki: It wasn't delivered. #225
  Sayo (sad): That is extremely correct of you. I find that I cannot bear it. Somebody had better have. #226
@end
@music nineteen-minutes
She read it out in the voice she used for barometric pressure. #228
Postcard: Dear Slack Water. When you say "good night, all of you", I have been dividing by forty. Please say if this is not how it is meant. Decimal Point. #229
The clock over the door dropped a minute. Down the corridor somebody was laughing at something else. #230
Sayo (neutral): Forty listeners, one good night. My share comes to two and a half per cent. One can manage on that. I only wanted to check the working. #231
Itsuki: You live four hundred metres from her. You could go up the stairs. #232
Sayo (neutral): I have been as far as the second notice about the wasps. #233
Sayo (sad): She likes Decimal Point, Amagai. She has met me. When we are in a room together there is a sort of hole in it, and we both stand well back from the edge. #234
Itsuki: What happened? Did you fall out? #235
Sayo (neutral): No. I have looked for a quarrel. It would be a great comfort. #236
She got out the grey account book, and opened it at me. #237
Sayo (neutral): You will want something for your silence. I can offer money, or I can do your tax. #238
Itsuki: Just send tomorrow's. She's been reading out gutters. #239
Sayo (surprised): That is not a payment. That is a thing I was going to be unable to stop myself from doing. #240
Itsuki: Put it down as a bargain, then. #241
The entry took her four lines. At the door I looked back, and she had the dolphin card over the waste-paper basket, and was not letting go of it. #242
Sayo (neutral): What does she think I am like? #243
Itsuki: About seventy. Like a horse that's been to university. #244
Sayo (smile): Which university? #245

== the-spare-room
@date 16 July
@bg tower-roof night
@music slack-water
@ambience crickets
@sfx paper
Postcard: Dear Slack Water. I apologise for the gap. I was not dead, but I appreciate that it would have been the better excuse. Decimal Point. #246
Noemi carried it up the ladder in her teeth, an hour before the show, so as to read it again in the fresh air. #247
I hadn't been on the roof before. It was a flat lead circle with a rail round it. The four horns were bigger than baths, and one had a nest in it. #248
In the middle stood something about waist high, under a tightly laced canvas cover. She went round it without looking, by a path worn in the lead. #249
Noemi (smile): "The better excuse." Two days, I've been going through everything I ever said. I'd got back as far as March. #250
We sat with our legs through the rail. There was no moon. The town lay below us in its dish, with the street lamps on. #251
Noemi (neutral): You were a long time getting the post yesterday. #252
Itsuki: There was a parcel. #253
Noemi (neutral): And today there's a card. And when I got to "not dead", you didn't laugh. You looked fond. #254
Itsuki: I've got a fond sort of face. #255
Noemi (surprised): Oh, no. Oh, you haven't. You know. #256
She actually moved away from me along the rail. #257
Noemi (angry): It's all over you. It's like sitting next to someone who's been at a bonfire. Is it a man? Don't tell me. Is it somebody I've been rude to? Don't. #258
Noemi (sad): Have they got anyone? You can tell me that. No, you can't, there's only about six people who haven't, I'd work it out. #259
Noemi (neutral): Right. I'm going to ask you once, properly, and I want you to think very hard about what I'm like. Caller, who's Decimal Point? #260
@choice #261
* [-2] "Someone who'd love to be asked up here." #262
  Noemi (angry): That's a clue. That's got stairs in it. That means they can do stairs. #263
  Itsuki: You'd like each other. That's all I'm saying. #264
  Noemi (sad): That's the whole of the old people's flats gone. I had such a nice one, with a rug. You've killed him, and he never hurt anyone. #265
  She put her sleeves over her ears and recited shipping areas until she had lost the thread. #266
* [+5] "It's a horse. It read classics." #267
  She let out a long breath through her nose. #268
  Noemi (smile): I knew it. How does it type? #269
  Itsuki: Slowly. That's why they're so short. #270
  Noemi (laugh): Oh, that's good. That's your first, isn't it? Your first proper one. And you did it for me, I feel like a midwife. #271
  She came back along the rail, and overshot a bit. #272
* [0] "I promised not to say." #273
  Noemi (neutral): That's very honourable. Now I know it's someone who makes you promise things. #274
  Itsuki: That's everybody here. #275
  Noemi (neutral): True. All right. Stand downwind for a few days. #276
@end
Itsuki: Can I give you a note, though? As producer. It's about the closedown. #277
Noemi (neutral): Is it the whistling? Because I'm not the weak link there. #278
Itsuki: You say "good night, all of you". I wondered if it could be "each". #279
Noemi (neutral): What's the difference? #280
Itsuki: I think some people divide. #281
She didn't ask. I watched her not ask; it took her whole body. #282
Noemi (sad): What, and just have their bit? #283
Itsuki: It's only a note. #284
Noemi (sad): They're supposed to get the whole thing. It's radio. It doesn't run out, that's the only good thing about it. #285
She picked at the rail. A flake of paint went down eighty-eight stairs' worth of dark. #286
Noemi (neutral): I started it when I was twelve, you know. It wasn't a show. I'd just noticed there were lights on. #287
Noemi (neutral): It was the year they were all in the school gym, and then the prefabs. Nobody was sleeping. They used to get up and go and feel the wall. #288
Noemi (neutral): So I got on the emergency set at midnight and said it was holding. And some of the lights went off. #289
Itsuki: And the rest? #290
Noemi (smile): Well, I'd said the only thing I knew. After that I had to start making it up. #291
Itsuki: You lived here on your own? At twelve? #292
Noemi (neutral): Officially I lived at Mrs Oda's. I was just always out. My mother's in Marseilles, being about to send for me. #293
Itsuki: Is that one of tonight's three? #294
Noemi (neutral): I've never been sure. Ask her. #295
@bg radio-booth night
@ambience hum
At one o'clock she read the shipping forecast, apologised to Really Though, and leaned in until her lip brushed the sock. #296
Noemi (smile): The Ring is holding. Good night, each of you. That's one apiece, whole. No sharing. #297
From the window I could see the Institute, where a light was on at the end of the ground floor. #298
It stayed on. But someone came and stood in it for a while. #299

== dynamo
@date 17 July
@bg radio-booth night
@music okinose-morning
@ambience hum
On Friday I came up early, and I brought the bicycle. Noemi had decided that The Polite Town needed a sound effect, and that nothing else sounded like one. #300
Getting it up the stairs had taken me from nine until half past. I was lying on the floor. #301
She was in the hammock, spinning the back wheel with her toe, and saying it wasn't quite right. #454
@sfx power-down
@music off
@ambience off
@bg radio-booth dark
At twenty to ten the hum stopped. #302
The kettle, which had been about to boil, changed its mind. #303
The lamp went, the dials went, and outside the window the whole town went, street by street. #455
Itsuki: Was that us? #304
She didn't answer. I heard the hammock turn over, and boots cross the floor. #305
Noemi (surprised): It's all of it. It's the gates too. It's never the gates, they've got their own line. #306
Itsuki: It's only a power cut. #307
Noemi (sad): It's only been all of it once. #308
With the machines off you could hear a long way. A door opened, down in the prefabs, and then a lot of doors. #309
A child asked something. Somebody had started to run. #456
It was a spring tide, and the sea was standing two metres over their heads on the other side of the wall. Not one of them could see whether it still was. #310
Noemi (surprised): They'll go for the steps. They'll all go at once, in the pitch dark, with Mr Hirano. They're waiting to see if the siren goes. #311
Itsuki: Should it? #312
Noemi (angry): No! Listen to it, it's flat calm, it's holding, any fool can hear it's holding. I've only got to tell them. They've all got batteries in. #313
I heard her hit the switch for the red light, several times. #314
Noemi (sad): There's a standby thing. I've been keeping jam in it. #315
Itsuki: How much does the transmitter need? #316
Noemi (sad): The little emergency one? I don't know. Not much. Six somethings. #317
The back wheel was still going round, ticking. As it slowed, a tiny orange worm was fading in the bicycle's lamp. #318
Whoever had mended that bicycle had not been able to stop. They had rewound the dynamo. #319
@music tub-race
Itsuki: Get the logbooks. Two piles, under the back axle. Where are the wires on this thing? #320
Noemi (surprised): Those are Grandpa's. #321
Itsuki: Would he mind? #322
Noemi (neutral): He'd want the odd years on the left. #323
I did the terminals by feel, with a 19 mm spanner that I'd been meaning to give back. Then I got on, facing the wall, and rode at it as hard as I could. #324
The lamp came up yellow on an egg box. Behind me, very faintly, something red began to glow. #325
@sfx radio-tune
Noemi (neutral): This is Slack Water, early. Stand still. Wherever you've got to, just stand there, you look lovely. #326
Noemi (neutral): The Ring is holding. I'm looking at it. It's only the electric. I'll say that again, for anyone who was shouting. The Ring is holding. #327
You would have thought she had just been woken from a nap. I could hear her knee knocking against the desk. #328
Noemi (smile): Put Mr Hirano down, whoever's got him. We come to you tonight by bicycle, so if I go faint, it's a hill. #329
Itsuki: Is it working? #330
Noemi (neutral): They've stopped. They're getting torches out. That's it, go back in and look at your freezers. That's... #331
Noemi (surprised): Where are they going? #332
There was a shaving mirror on the wall, for seeing the clock from the hammock. By leaning, I could get a slice of the window in it. #333
There were a couple of hundred sparks down there. They weren't going home, and they weren't going to the steps. #334
They were running together, into one bright clot. #457
They went to the bathhouse. They stayed for about as long as it takes to ask a question. #335
Then they came out again, much faster, in a long string, up past the Institute and along the wall. #336
One was far out in front, very low down, about counter height. #458
They were making for Gate Nine. They had begun to call something, two or three syllables, too far off to make out. #337
Itsuki: Has somebody lost a child? #338
Noemi (sad): Pedal. #339
Noemi (neutral): One more notice. It's of no interest. The producer's here with me, he came up early. He's eighty-eight stairs above sea level, and he's bone dry. #340
Noemi (neutral): Say something, producer. #341
@choice #342
* [0] "Testing. One, two." #343
  Noemi (neutral): There you are. Who else would say that? #344
  Itsuki: Three. #345
  Noemi (neutral): Don't milk it. #346
* [-2] "Who are they looking for?" #347
  She put her sleeve over the microphone, too late. #348
  Noemi (angry): A cat. #349
  Noemi (neutral): He's light-headed, everyone, it's the exercise. But you heard him. That's him, asking things. #350
* [+5] "Mrs Oda, I've had my supper and I've got a vest on." #351
  I don't know why I picked her. It was something about that one low light. #352
  Noemi (smile): He has, too. I can see it from here, it's ghastly. #353
  She reached back without turning round, found my ankle on its way past, and gave it a pat each time it came by. #354
@end
@music off
In the mirror, the string of lights slowed, and bunched, and stopped. #355
The one in front went on a little further. Then it sank to the ground, and stayed there, pointing at nothing, until some others came and helped it up. #356
One by one they were switched off, to save the batteries. #357
Noemi (surprised): Oh. #358
Itsuki: What? What's happened now? #359
Noemi (surprised): Oh, Caller. Oh, everybody. Look up. #360
@music nineteen-minutes
Itsuki: I can't. If I stop, you go off. #361
Noemi (sad): No. You can't, can you? You've got an egg box. #362
Noemi (neutral): All right. This is for the producer, the rest of you can talk among yourselves. #363
I got ready for the cormorants, or the twin in the navy. #364
@bg wall-walk starlight
@hide noemi
Noemi: It goes from Gate Two right over to Gate Eight. It's about as wide as my hand, with my arm out. #365
Noemi: It isn't white. I always thought it was white. It's the colour of the water you've washed rice in. #366
Noemi: There's a dark split down the middle, with ragged edges. It's thickest in the south, over the pier. There's one reddish one down there, by itself. #367
Noemi: The two from the festival are out. They're not as far apart as I'd been told. #368
Noemi: It's all in the Low Quarter too, upside down, with the poles sticking through it. It's the first time I've seen that place look like it's for something. #369
Noemi: Everybody's standing along the wall with their heads back. Somebody's holding somebody's shoes. #370
Noemi: I can't think of anything to add to it. That's just what's there. #371
@bg radio-booth dark
I've seen the Milky Way since, with my own eyes, several times. It's all right. #372
My legs had gone past pain. She had left out every joke she could have made, so that I would get it exactly, and I would have ridden to the mainland. #373
I have been asked when it started. I generally say the wasps. But it was then, facing an egg box, with my back to her. #505
@sfx power-up
@bg radio-booth night
@ambience hum
At one minute to ten the lamp came on, and the whole town said "Oh," in a disappointed way, and I fell off. #374
She came and stood over me, with her hair hanging down. #375
Noemi (neutral): Nineteen minutes. You did about ten kilometres. #376
Itsuki: That was all true. What you said. #377
Noemi (blush): It was an emergency. It won't happen again. #378
She got down on the floor, and took the logbooks out from under the wheel one at a time, and wiped each with her cuff. #379
Itsuki: Noemi. They went to the bathhouse first. #380
Noemi (neutral): People like a bath in a crisis. #381
Itsuki: And then straight to Gate Nine. All of them. Nobody had to say where. #382
Noemi (sad): Do you want your wages early? I've got a lovely one about a goldfish. #383
I let her tell me about the goldfish. I had never won a goldfish, but she made me wish I had. #384
@hide noemi
@bg bathhouse night
@music the-quiet
@ambience crickets
It was nearly two when I got in. I minded the third stair, but I needn't have. Mrs Oda was sitting at the low table with both knees bandaged. #385
Oda (angry): I tripped over the cat. #386
Itsuki: We haven't got a cat. #387
Oda (sad): Rule twenty. When you go out early, you say. #388
She had hardly any voice left. She had worn it down to the thread, calling for whoever it was. #389
I lay awake going over the sound of it, as it had come up to the tower from two hundred throats. Short, short, long. #390
It's a common enough shape, for a name. Mine, for instance. #391

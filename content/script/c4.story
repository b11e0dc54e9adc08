@ids 534
@title Requests #1
@recap The song requests are a code: the Low Quarter's families saw Koharu open the gate, and secretly buy the parts for her pump. At the drill, Itsuki found that Noemi's siren is a tape, because she cannot touch the lever. #2

== for-a-friend
@date 26 July
@bg radio-booth night
@music slack-water
@ambience hum
@sfx paper
Postcard: Dear Slack Water. Please play number eighteen, Hold Me Tight, six times. It is for a friend. Yours, Music Lover. #3
The fog had lifted on a heat wave, and number eighteen had spent the afternoon on the windowsill. It came out of its sleeve the shape of a sun hat. #514
Noemi (neutral): It'll do. We only need the beginning, they just like to hear it start. #515
It started four times. On the fifth the needle climbed the brim and was thrown clear, and a piece of the accordion fell on the floor. #516
Itsuki: Well, four's plenty. I'll cue up the dredger. #517
I said it to see what would happen. Her position on the crate was that we had both been asleep, and I'd been reading old running orders in bed ever since. #518
@sfx telephone
Listener: That was four. #519
Itsuki: I'm afraid the record's broken. We could do your friend the other two next week. #520
Listener: Next week's no good. Four's no good. It'll leak. #521
Itsuki: What will? #522
Listener: The, oh dear. The feeling. #523
Itsuki: How about number nineteen, twice? It's the same band. #524
Listener: No! Don't play nineteen! Have you any idea what nineteen costs? #525
Noemi took the receiver out of my hand, and laid it in the fish. She looked at the pieces. Then she shut her eyes and brought up the fader. #526
Noemi (sad): Still number eighteen, everybody. This counts. #527
She sang it. She has a small, flat, dutiful singing voice, and she did the accordion through her nose. She got as far as "tight", and stopped. #528
Noemi (blush): And again. #529
I had seen her decline to reach for a biscuit because it was uphill. She wouldn't have done that for any music lover alive. #530
Noemi (neutral): That makes six. Six in all. Next, two hundred and four, Don't Let It Come Between Us, just the once. The thick version, so I'll play it slower. #531
I had got to the window by then. There was a light on over the ironmonger's, and a man in a vest was writing something down. He underlined it, and went to bed. #532
Itsuki: It's only the ones for a friend, isn't it? They always give the number first. They always say how many. #533
Noemi (neutral): Come away from there, Caller. You've got your list face on. #534
Noemi (sad): It's not mine, this one. I'd like you to know that. If it was mine you could have it, I'd leave it out on the step. I'm only the pipe. #25
Itsuki: So there is something. #26
Noemi (neutral): I said pipe. I meant presenter. #27
She was fanning herself with the shipping forecast. She had undone one button of the raincoat, which for her was practically a bathing costume. #28
@choice #29
* [-2] "Just tell me. It'd save us both a week." #30
  Noemi (neutral): What would we do with it? #31
  Itsuki: I'm going to find out anyway. #32
  Noemi (angry): Then you won't need me to have ratted on a hundred and thirty households. People put things in that bag because I don't, Caller. #33
  She did the button up again. #34
* [+5] "Don't help me. I want to get it by myself." #35
  Noemi (surprised): I wasn't going to help you. #36
  Itsuki: You said "pipe". That was very nearly a hint. Please be more careful. #37
  Noemi (laugh): I do beg your pardon. Would you like some false trails? I could cough at the wrong ones. #38
  She coughed at a waltz, a sea shanty and the weather. I hadn't seen her so happy since the Bishop. #39
* [0] "All right. I'll leave it alone." #40
  Noemi (neutral): Will you? #41
  Itsuki: No. #42
  Noemi (neutral): No. But it was a nice moment. #43
@end
Noemi (neutral): Twenty past, and time for The Polite Town. This week the ghost has bought a notebook, and everyone is being very good about it. #44
Noemi (neutral): He's noticed that dogs walk round him, and that he's never been charged for a haircut. He thinks it may be something to do with smuggling. #45
Noemi (smile): He's so pleased. He's got it all in columns. And the town thinks, oh, let him have the smuggling, bless him. It'll keep him off the other thing. #46

== columns
@date 27 July
@bg itsuki-room day
@music three-burglars
@ambience cicadas
I did have it in columns. On Monday afternoon I laid them out across the floor of my room, with a spoon on each to stop the fan from getting it. #47
@sfx pinch
Pinch (surprised): Click. #48
Itsuki: They're on loan. You'll get them back. #49
I had nine requests for a friend, going back to the start of my time. I'd tried first letters, last letters, and reading them in a mirror. #50
The only hard fact I had was that sixty-one, twice, had been followed in three days by two steel rings. #51
@hide pinch
@sfx knock
Daigo (sad): Manabe's been told there's a fan in here. He's not asking for a go of it. He'd just like to see it. #52
He lay down along the only strip of bare matting. He had oil in his ear. #53
Itsuki: How are your two? #54
Daigo (sad): It's a gruelling double-header. The one's had me sharpen sixty pencils to the same length. She sent back nine. #55
Daigo (neutral): And the other falls asleep standing up. Mid-sentence. Then she wakes up and finishes it, and it's always about a gasket. #56
Itsuki: What does she need gaskets for? #57
Daigo (neutral): The lad doesn't ask. He's a squad player. He just gets it all going round in his head, and it comes out when he's shopping. #58
Itsuki: Comes out? #59
Daigo (laugh): You know how I am. "And Manabe's at the fish counter, still reeling from the news that Isobe's sheared six clamps." They love it in there. #60
Daigo (neutral): She's really warmed to me, the fish lady. She says, "Six, was it, bollard? What size?" She gives me a prawn. #61
I had been about to drink some barley tea. I put it down. #62
Itsuki: When was that? The clamps. #63
Daigo (neutral): Saturday. #64
On Sunday we had played Hold Me Tight, six times. #65
Itsuki: Daigo, what did she want before that? Just after the race. #66
Daigo (neutral): Oh, that was the bearings. Two main bearings. She called them some things I had to look up. #67
Itsuki: And a gasket. Was it a thick one? #68
Daigo (surprised): It's uncanny. He's reading the game like a book. #69
For one glorious minute I thought that it was all in the titles. But a length of hose had been Mother's Old Blue Shawl, and you can't tell me that's a hint. #70
The titles were luck. It was the numbers. #71
I went down the stairs three at a time. Mrs Oda kept the ironmonger's catalogue under the short leg of the milk fridge. #72
@sfx paper
It had three hundred items in the marine section. Eighteen was a clamp. Sixty-one was a bearing. Two hundred and four was a gasket, thin or thick. #73
Somebody had gone through the whole of Noemi's record library, years of it, and renumbered it to match. #74
Daigo (surprised): He's back, and he's brought a catalogue, and I think I heard the fridge go over. #75
Itsuki: The number's the part. The number of times is how many. Somebody hears what she needs and sends in a card, and the ironmonger gets it on the morning boat. #76
Daigo (neutral): Why don't they just go in the shop? #77
Itsuki: Because then somebody would have bought it. This way everybody hears, and it's nobody. #78
Daigo (neutral): And why don't they just give it to her? #79
Itsuki: I don't know. #80
Daigo (neutral): And what's she building? #81
Itsuki: I don't know that either. #82
Daigo (sad): Still. It's a result. #83
It was the first thing I had ever found out by working at it. I wanted to see it go. It's the only excuse I have. #84
I took a blank postcard, and disguised my handwriting by using my right hand, and ran my finger down the catalogue for something small that could do no harm. #85
@choice #86
* [set c4_floats] Number ninety: a ballcock. #87
  Ninety was a tango called I Rise When You Are Near. I asked for it twelve times, so as to be sure that it wasn't a coincidence. #88
  The picture in the catalogue was about the size of a pea. I didn't look at the dimensions. #89
* [set c4_anchor] Number three hundred: the last in the book. #90
  The bottom of that page had been under the fridge, and was hard to read. It seemed to be some kind of hook. #91
  Three hundred was a hymn called Stay Where You Are. I asked for it only once, to be on the safe side. #92
@end
@hide daigo
Noemi read it out that night without a flicker. Then she shut the microphone and looked at me with something like awe. #93
She said that it had been lovely knowing me. #94

== music-lovers
@date 29 July
@bg high-street sunset
@music spoon-thief
@ambience cicadas
It came on Wednesday's boat. #95
@if c4_floats
  They were for reservoirs. Each was a copper globe as big as a pumpkin, on an arm a metre long. #96
  It took two handcarts, and they boomed softly going over the tram lines. #388
@elif c4_anchor
  It was an anchor. It weighed ninety kilos, and they had to take the seats out of the tram. #97
@end
I was watching from behind the postbox when the light was cut off, and a hand that smelled of mackerel took hold of my collar. #99
Nagi: Yours Sincerely, A Keen Listener! Nobody on this island has ever been sincerely! March! #100
@bg bathhouse night
@music bathhouse-rules
@ambience off
There was a card on the bathhouse door that I'd seen every Wednesday and never wondered about. CLOSED FOR MUSIC APPRECIATION. #101
About thirty people were sitting in the front room, on stools, in the heat. #102
Mr Tamura had a cash box. Mr Hirano had been put on top of the counter, where he could see. #389
The tram driver was there with his wife. So was Noemi, in the massage chair, with a flannel over her face. #103
Nagi: Here he is! Here's the keen listener! Eighteen thousand, that cost! #104
Tamura: It was the whole of the August hose money. #105
Itsuki: I'll pay it back. I'm very sorry. I only wanted to see if I was right. #106
Hirano: He worked it out by himself? From the wireless? He was always sh— #107
Oda (angry): He was always shown the door, when he did this sort of thing. I expect. Wherever he's from. #108
Oda (neutral): Well, he knows half. Half's worse than all, he'll go about tripping over the other end of it. Somebody tell him. Tell him the part that's tellable. #109
There was a silence, in which thirty people went over the part that was tellable, feeling for the edges. #110
Tamura: We're the Low Quarter. We were, I mean. One from each street. #111
Nagi: She's pumping it out! That's what! The Isobe child! Four years she's been building a pump in that shed, on her own, and now she's got it going! #112
Itsuki: The frogs. #113
Noemi (neutral): I did my best. #114
Itsuki: The whole quarter? With one pump? #115
Nagi: With one pump made of rubbish! She was cutting washers out of her own boots! So since April we've been leaving things in the bins she goes through. #116
Tamura: Only then it was a bronze impeller. Ninety thousand. Nobody throws that away, so it had to wash up, and now it all does. The seaweed was my idea. #509
Itsuki: But that's wonderful. Why is it a secret? Why aren't you all down there with her? #117
The tram driver had been turning his cap round. #118
He was a slow, wide, quiet man, and I had never connected him with anybody. Then he frowned, and it was Koharu's frown. #390
Isobe: Because she'd want to know why we weren't surprised. #119
@music low-quarter
Isobe: It says on the plaque that the gate failed. #120
Misaki: Dear. #121
Isobe: It's only our part, Misaki. I'm only going to say our part. #122
Isobe: We were all up on the embankment, in our night things. Four hundred of us. I was going along counting heads, and I couldn't find ours. Her bed had been empty. #123
Isobe: Then the bell went. And there's a window in the crank room at Nine, you'll have seen it. It's about so big. It had the emergency lamp on. #124
Isobe: We could all see in. #125
Tamura: She had to jump for the handle, at the top of each turn. #126
Hirano: It's made for two men. #127
Isobe: Gate Nine never failed. It's never failed in its life. My daughter opened it, when she was eleven, and we all stood there and watched our houses go. #128
The boiler knocked. No one shouted at it. #129
Itsuki: Why would she do that? #130
I have never been not looked at so hard. #131
Oda (sad): She had a reason. #132
Itsuki: What reason? #133
Oda (angry): A good one. #134
Nagi: The best there is! I'd have done it myself! I'd have done it with my teeth! I had a new kitchen, and I'd put it under again tomorrow, and I'd— #135
Tamura: Have a milk, Mrs Nagi. #136
Misaki: When the inquiry came, they asked each of us what we had seen. Four hundred and twelve statements. Everybody had been looking the other way. #137
Misaki: Nobody told them to. They just did, for my girl. I still can't go in a shop without wanting to cry. #138
Hirano: There's not one of us ever blamed her. Not for an hour. I'd like that minuted. #139
@reveal crates
Tamura: It's minuted every week, Mr Hirano. We saw, and we don't blame her, and we can't say so. So we send in for a song, and she gets a bearing. #140
Itsuki: But she doesn't know that you saw. #141
Misaki: The doctor thought she'd forgotten it all. We hoped so. And then she started wearing the gloves in bed. #142
Misaki: I pack her a supper, and leave it where she'll steal it. #143
Itsuki: So she thinks she did a terrible thing, and that if you ever found out you would hate her. And you found out seven years ago, and you don't. #144
Isobe: That's about the size of it. #145
Itsuki: It would take one sentence. #146
Oda (neutral): It would take one sentence, and then she'd ask a question, and the answer to that is not tellable. #147
Oda (angry): And don't you start on why. We've been over it by better heads than yours. There's something that we can't afford, and that's what it costs. #148
Noemi had lifted one corner of the flannel. #149
Nagi: So! Is he going to blab, or do I put him in the ice house? #150
@choice #151
* [0] "I won't say a word. I think it's beautiful." #152
  Tamura: Oh, do you? Oh, that's kind. We've never had a review. #153
  They gave me a milk. Several people patted me, and one of them went on too long and had to be led out. #154
  Noemi (neutral): Yes. It's ever so pretty, from outside. #155
  The flannel went back down. #156
* [-2] "If you won't tell her, I will." #157
  Nobody shouted. I'd have liked it better. Mrs Isobe simply got down off her stool and began to kneel, on the wet boards, in her good skirt. #158
  Itsuki: No, don't. Please. I won't. I didn't mean it. #159
  Noemi (angry): He's been here four weeks, and he's had an idea. Help her up, Caller. #160
* [+5] "I think you're wrong. What can I carry?" #161
  Nagi: Wrong! He thinks we're wrong! #162
  Isobe: I think so most days. #163
  He put his cap on, and looked me up and down for load-bearing purposes. #164
  Isobe: There's six clamps and a gasket to go tonight. Tamura's got a chill from last time. #165
  Noemi (smile): I'll take him. He needs the walk. #166
  She had taken the flannel right off. #167
@end
Tamura: Any other business? Then it only remains to ask what we're to do with it. The item. #168
@if c4_floats
  It was resolved to let them wash up anyway, over several weeks. I heard later that she had found a use for nine. #169
@elif c4_anchor
  It was agreed that it couldn't very well wash up. It's still outside the post office. People tie their dogs to it. #170
@end

== the-launch
@bg low-quarter night
@music nineteen-minutes
@ambience pump
We took it down in Mrs Oda's pram. There is a place under the embankment where the current sets toward the pump. You put the crate in, and give it a poke. #172
I went in up to the shins. It was an eight, but I had something in my arms, and that always takes off a point. #173
Noemi (neutral): More seaweed on the left. It wants to look as though it's been through a lot. #174
Itsuki: Doesn't she ever wonder? It's got NAGI written on it. #175
Noemi (neutral): Everything in the sea round here has got NAGI written on it. #176
Itsuki: But this isn't the sea. There's a wall in the way. #177
Noemi (sad): Caller, if you were dying of thirst and a cup of tea came by, would you ask to see its ticket? #178
It nodded off into the dark. We climbed up into the long grass, and lay on our fronts where we could see the lit doorway. #179
Itsuki: You renumbered three hundred records. #180
Noemi (neutral): It was a wet April. #181
Itsuki: Did you know? About the crank? #182
Noemi (neutral): Not until they came to me with the catalogue. They told me the tellable part, same as you. Same cap, going round. #183
Noemi (sad): I was up the tower that night. I didn't see anything. I'd thought it was just me that had— #184
Itsuki: Had what? #185
Noemi (neutral): Had a late night. Ssh. She's coming out. #186
@bg pump-house night
@hide noemi
@show koharu sad
I'd only ever seen Koharu Isobe going somewhere. I hadn't known what she looked like when she thought that she was between places. #187
She came down the steps one at a time, holding the rail. She sat on the bottom one, and let her hands hang off her knees, and her head went down by jerks. #188
The crate bumped her boot. It had to do it three or four times. #189
Koharu (surprised): No. #190
@sfx clank
Koharu (surprised): Six. That's, no. That's six. And the thick one. #191
She looked at the water, and the sky. She didn't look toward the town. It was plainly the one direction that had never crossed her mind. #192
Koharu (angry): You've got the wrong person, you know. Whoever's doing the luck. You want to check your paperwork. #193
Koharu (sad): There's a woman in the prefabs with three kids in one bed. Give her a gasket. #194
Koharu (tearful): If you knew what I was, you'd want these back. #195
She waited, as if to give it the chance. #196
Then she wiped her face with the gasket, and picked up the crate, and carried it in, and in a minute the hammering began. #197
@hide koharu
@bg low-quarter night
@music low-quarter
I had a mouthful of grass. I seemed to have bitten it. #198
Noemi (sad): She says that most times. #199
Itsuki: Do they know? The music lovers? #200
Noemi (neutral): They don't stay for this part. They poke it and go home, and feel a bit better. I tell them she looked pleased. #201
Itsuki: Every crate makes it worse. She thinks that she's stealing them. #202
Noemi (neutral): And without the crates she'd have no pump, and without the pump I think she'd have walked into that water by now. So. #203
Itsuki: So it's kind. #204
Noemi (sad): It's ever so kind. It's the kindest place in the world. You could die of thirst here, with everybody tiptoeing round so as not to wake you. #205
She rolled on her back. The grass closed over most of her. #206
Noemi (neutral): I'm not against it. I'm the head of it, practically. If there's a thing that would break somebody, and you can keep it off them by talking about cormorants. #207
Noemi (neutral): You'd do that, wouldn't you? For somebody you liked? #208
Itsuki: For how long? #209
Noemi (sad): Oh, just until one of you died. #210
Itsuki: I think I'd want to be asked. If I was the somebody. #211
Noemi (neutral): "Excuse me, there's a thing that'll kill you if you know it, would you like to know it?" It's a hard one to word. #212
Itsuki: It's a bit of a giveaway. #213
Noemi (smile): You see the difficulty. We've had our best people on it. #214
The pump thudded up through the ground. #215
I could feel it in my ribs, and I suppose she could in hers, so that for once we were keeping the same time. #391
Itsuki: Her reason. The one they can't tell. It's the same thing as the torches, isn't it? And Free Wednesday. #216
Noemi (neutral): There's a glow-worm by your ear. #217
There was, too. That was what made her so hard to deal with. #218

== the-debt
@date 30 July
@bg quay noon
@music spoon-thief
@ambience cicadas
That left the eighteen thousand. The Society wouldn't hear of my paying it, so I said that I would tell Koharu about the seaweed, and they heard of it. #392
Mrs Nagi took me on for afternoons, in the ice house, at six hundred an hour. She kept trying to make the hours shorter by moving the clock. #393
It was the only cool place on the island. By Thursday it had a population. #394
Noemi (neutral): I'm here in a supervisory capacity. #395
She was lying full length on a block of ice, in the raincoat, with her hands crossed on her chest. She slid very slowly toward the drain. #396
Daigo (laugh): And here's Manabe, for his prawn! It's been another big night at the office, Isobe's been saying some very hard things about a drive belt— #397
Nagi: A belt! Fancy! What length? #398
Daigo (surprised): She's looking at me in that way again. Itsuki, is this the thing that we found out? #399
Itsuki: No. #400
Daigo (neutral): Two metres ten. #401
@hide daigo
He got two prawns. Mrs Nagi wrote something on a haddock, and went off with it toward the post office. #402
I went on chipping. I had been at it for two hours, and had earned twelve hundred, and blisters. I couldn't remember when I had enjoyed anything so much. #403
Noemi (neutral): You're the only person I know who'd blackmail his way into a debt. #404
Itsuki: It's the first thing that I've been allowed to owe. #405
Noemi (neutral): You're just like her, you know. The Spanner. Somebody gives you a present and you go looking for the bill. #406
Itsuki: Doesn't it bother you? You get aubergine. You get all that fish. #407
Noemi (neutral): That's fees. #408
Itsuki: Mrs Oda does your hems. Somebody paints the tower every spring, and you told me that it was migrating painters. #409
@music off
She had reached the drain. She put out a boot and stopped herself. #410
Noemi (neutral): They come from Siberia. #411
Itsuki: Who pays for the transmitter? The budget's a jar. #412
Noemi (neutral): It's never needed anything. It's a very good make. Whenever a valve goes, there's always a spare one at the back of the... #413
Water dripped, somewhere among the blocks. #414
Noemi (surprised): At the back of the cupboard. There's always just one. #415
Itsuki: Do you mention it? When they go? #416
Noemi (surprised): I might say that we're a bit crackly. #417
@music low-quarter
She sat up. I had only been making conversation. I'd have given the twelve hundred to have it back. #418
Noemi (sad): It's got dust on it. Every time. Somebody's been putting the dust on. #419
Noemi (sad): It's the seaweed. They're doing the seaweed on me. #420
The town had been floating crates to her, too. She had run the whole scheme for Koharu, and it had never entered her head. #498
Itsuki: I might be wrong. #421
Noemi (angry): I'm the pipe. You can't do it to the pipe. Who do they send the cards to? #422
Noemi (sad): The hammock was in a tree. I thought it had blown there. Oh, my God, the second turntable. #423
She had got both sleeves pressed against her cheeks. #424
I thought that she might be going to laugh. Then I saw that it was Koharu's face, from the night before, on the pump house step. #425
Noemi (tearful): But they think I'm a poor little thing whose grandpa was a hero. That's what it's for. It's all been got under false pretences. #426
Itsuki: What's false about it? #427
Noemi (neutral): Nothing. I'm a very large thing. I'm two metres tall. #428
@choice #429
* [+5] "It might just be that they want the programme." #430
  Noemi (surprised): What? #431
  Itsuki: If I couldn't sleep without something, I'd keep it in valves. I wouldn't be being kind. I'd be being completely selfish. #432
  Noemi (sad): You think they're using me. #433
  Itsuki: Like a hot-water bottle. #434
  Noemi (smile): The beasts. Oh, I do hope so. #435
  She lay down again, and let go of the drain. #436
* [-2] "You deserve it. Everybody loves you." #437
  Noemi (neutral): Yes, that's what I was complaining about. #438
  Itsuki: Most people would be pleased. #439
  Noemi (sad): You lay in that grass last night, and bit it. I did think that you'd been following. #440
* [0] "You could leave the next valve where it is." #441
  Noemi (neutral): And go off the air? To teach them a lesson? #442
  Itsuki: I suppose not. #443
  Noemi (sad): No. I'll pick it up and say, "What luck." I'll be very good. I've seen it done. #444
@end
Mrs Nagi came back, and looked at the two of us, and asked who had died, and then went crimson and gave us each a crab stick. #445
Noemi (neutral): Mrs Nagi, I've been meaning to say. We haven't been at all crackly lately. #446
Nagi: I should hope not! At that price! #447
Nagi: Whatever it was! #448
Noemi (smile): No. I just thought I'd mention it. #449
She ate the crab stick in very small bites, and made it last until the clock said five, at about ten past three. #450

== small-cold-coin
@date 31 July
@bg wall-walk moon
@music slack-water
@ambience sea
Friday was a week since the bell, and she washed her hair. She denied it, but there was a comb stuck in the back that she had lost track of. #219
At half past eleven we went down to the wall, on the Low Quarter side, with the key of the tower and four minutes allowed for the stairs. #220
The moon was one night short of full. You could see the mast quite plainly, far out, with a black smear of reeds and shadow behind it. #221
Noemi (neutral): He may not come. He never said he would. I did rather spring it on him. #222
Itsuki: We're early. #223
Noemi (neutral): It's a long way, I expect. And he'd have to get time off. #224
Itsuki: It's twenty-five minutes yet. #225
Noemi (angry): Well, don't just stand there telling the time. We'll do your lesson. Wet your lips. #226
We were twenty-seven lessons in. We'd tried it lying down, and after pickles, and with a straw. #227
She had once crept up and burst a bag, in case it was like hiccups. #451
@sfx whistle-fail
Noemi (neutral): You're blowing at it. You don't blow at it, you let it out. It's already in there, with its coat on. #228
Itsuki: Why this tune? Wouldn't it be easier to start on one note? #229
Noemi (neutral): It's got to be this one. #230
Itsuki: What's it called? #231
Noemi (sad): It hasn't got a name. It's just the one that goes like that. Your corners are wrong. Hold still, I'm going to have to go in by hand. #232
She shook back her sleeves. #233
She put a finger and thumb on either side of my mouth, and pushed gently, as you would to get a coin into a purse. Her other hand went under my jaw. #234
She smelled of Mrs Oda's soap and hot oilskin. She was frowning at my lower lip from about ten centimetres, with total professional attention. #235
Noemi (neutral): Rounder. Bit forward. Now do what I'm doing. #236
She did it, to show me. #237
So there we both were, in the moonlight, a hand apart, with our lips pushed out. #238
I had wanted to kiss her since the blackout, and had been filing it under other headings. Now I saw the same idea reach her. #239
It started at the collar and went up, pink, and her eyes, which had been on my mouth, very unwisely came to see how I was taking it. #452
Noemi (blush): This is a recognised method. #240
@choice #241
* [+5] Blow. #242
  @sfx whistle-fail
  It lifted her fringe straight up. She had a chickenpox mark under there. #243
  Noemi (laugh): Oh, you pig. Oh, thank you. Right in the eye. #244
  She let go, and hung on to the parapet, wheezing. When she had finished she was standing a good deal closer than before we'd started. #245
  Noemi (blush): We'll come back to that exercise. It's a bit advanced. #246
* [-2] Lean in. #247
  I had gone about a centimetre when the hand under my jaw turned into a brake. #248
  Noemi (sad): No. Don't. You don't know who I am. #249
  Itsuki: I've got a fair idea. #250
  Noemi (sad): You haven't. It'd be like taking it off a sleepwalker. Stand over there, by that ring bolt. #251
* [0] "Ish it helping?" #252
  Noemi (blush): It's too soon to say. #253
  Itsuki: Ny hace hurts. #254
  Noemi (neutral): That's the music, trying to get out. #255
  She put her hands away, and pulled the sleeves down after them, and held the ends shut. #256
@end
@music off
After that neither of us could think of anything to teach. We watched the mast. A cloud had come over the moon, and was taking its time. #257
All along the wall, I now saw, there were other people who had happened to come out for some air. They stood well apart, in ones and twos. #258
Noemi (sad): What's the time? #259
Itsuki: Fifty-four. #260
Noemi (sad): It was probably a fault. It was probably eels. I shan't mind, I'd like you to know that in advance, so you needn't do a face. #261
@sfx crossing-bell
Tang. Tang. Tang. #262
It was slower than the week before, and not so even. Around the seventh there was a stumble, and a very faint sound that might have been a word. #263
@music lanterns
Noemi (tearful): He's out of breath. #264
Noemi (smile): He's come all that way, and he's out of breath, and he's barked his knuckle. Oh, it's him all over. #265
She waved, with the whole sleeve, at nothing at all. Then we ran for the stairs. #266
@echo bell koharu
  @bg low-quarter night
  @show koharu angry
  Flat in the bottom of the boat, behind the reeds, Koharu sucked her thumb through the glove and waited for the moon to go back in. #267
  There had been an egg on the crossbar. She'd had no supper, and had thought, well, he's not going to eat it. #268
  She had cracked it on the gunwale, and it was empty. #453
  @show koharu surprised
  She had been astonished. #269
@end

== a-day-off
@date 1 August
@bg bathhouse day
@music bathhouse-rules
@ambience cicadas
By Saturday it was too hot for the cicadas to keep together. Mrs Oda had let the boiler out, and was charging people to sit in the empty bath. #457
I came down at ten and found Noemi at the breakfast table, upright, with a map. It was like meeting an owl in a bank. #458
Noemi (smile): Good news, Caller. You've accrued some leave. #459
Itsuki: Have I? #460
Noemi (neutral): Four hours. It has to be taken today, between twelve and four, or it's lost. I've planned you an outing. #461
She had marked the route in red. It went to Gate Three, which is as far as you can get from the tower without a boat, and stopped. #462
Itsuki: What's at Gate Three? #463
Noemi (neutral): A very fine bolt. People come from all over. #464
Itsuki: But it's the drill at two. I wanted to see you do the siren. #465
Noemi (neutral): It's not much to look at. It's like watching somebody flush. #466
Itsuki: I thought I could record it, for the effects library. #467
Noemi (surprised): No. It doesn't record. It's a peculiarity of the note, it comes out as a sort of cough. #468
Oda (neutral): Go and look at the bolt. #469
She was at the sink with her back to us, doing something to a cucumber. #470
Itsuki: Have you seen it? #471
Oda (neutral): Never mind what I've seen. Nobody goes up the tower on drill day. Nobody ever has. You'll do as everyone else does. #472
Itsuki: Is that a rule? #473
Oda (angry): It's manners. She does it very nicely, and she does it by herself, and it's the same every month to the second. #474
She had put down the knife. I had never known her pass up a number. #510
Oda (sad): I took a flask along, for the first one after. I got as far as the bottom stair, and I could hear her from there, and I brought it home again. #511
Noemi (surprised): You never said. #512
Oda (sad): It was only tea. #513
Noemi had been folding up the map. She missed a crease, and had to go back. #475
Noemi (sad): It's practice. #476
Oda (sad): That's right. It's practice. Eat some cucumber, you're as white as a sheet. And take that coat off. #477
Noemi (neutral): I'm cold. #478
Oda (angry): It's thirty-four degrees in the porch! #479
Noemi (neutral): I'm not in the porch. #480
@hide oda
She didn't eat the cucumber. She put a slice over each eye, and I noticed that she hadn't touched her tea either, or the glass of water beside it. #481
Itsuki: When did you last drink something? #482
Noemi (neutral): I never do, before a drill. It only comes up again. #483
Itsuki: You get nervous? You talk to the whole, you talk to forty people every night. #484
Noemi (neutral): That's only talking. Nobody gets out of bed because of it. #485
One of the slices slid off. The eye behind it was looking at the clock. #486
Noemi (sad): You will go, won't you? I've asked you to go to all sorts of places, and I know it's become a game. But this is only Gate Three. #487
Itsuki: Is it something that I'd mind? #506
Noemi (sad): It's something I'd mind you seeing. You've got an idea of me, at the moment. I don't know where you got it, but I've been rather enjoying it. #507
It was the first time that she had tried to send me away for her own sake. I'm afraid that I was flattered. #508
Itsuki: I'll go. #488
Noemi (neutral): And you won't come back early, with a surprise, and a kind look? #492
Itsuki: I've been out for batteries since the spring. I think I can make a bolt last until four. #493
Noemi (sad): You've still not brought those. #494
Itsuki: I'm waiting for the right moment. #495
Noemi (neutral): That's what you said about the shelves. Your dinner's gone quite black, you know. I've been using it as a doorstop. #496
Noemi (smile): Bring me back a description. #489
I did go. I'd like that to be taken into account. I walked all the way round there, on the soft tar, and there is a bolt. #490
It is about as big as a dinner plate, and has been painted. I got out the notebook, and did her a description, as exact as the one she'd done for me. #497
That took until ten past one. I kept thinking about that glass of water, and that coat, and a lead roof with no shade on it. #491

== the-drill
@date 1 August
@bg tower-roof noon
@music okinose-morning
@ambience cicadas
Once a month, at the full moon, Okinose opens all twelve gates and shuts them again. The siren goes at two, and everybody carries on with their lunch. #270
It was thirty-six degrees. The lead on the roof had gone soft, and took the print of my sandals. #271
I only meant to hand something in and go away again. Nobody could call an ice a kind look. #272
She wasn't in the booth, so I had gone up the ladder, with an ice in each hand, using my elbows. #273
I'd been looking forward to seeing the cover come off. I had worked out by now what was under it. #274
The cover was on. Noemi was crouching behind the north horn, as far from it as the roof allowed, with her back to me and her eye on her watch. #275
There was a loudspeaker pushed down the horn's throat, on a flex. The flex went to a tape recorder. #276
@sfx tape-click
She pressed a key. #277
@music off
@sfx siren
It was very loud, and very good. It rose and fell, and the gulls went up all round the Ring. You would have had to be standing just there to hear the hiss. #278
And you would have had to hear it more than once to notice that, near the end, a long way back in the noise, a man clears his throat. #279
It ran down. The tape went on turning, and flapped off the end of the reel. She let her head fall forward against the iron. #280
A drip from the ice landed on the lead, and she heard it. #281
Noemi (surprised): It's your day off. #282
Itsuki: I brought you a salt one. #283
Noemi (neutral): This is just a backup. The real one's at the cleaner's. #284
@sfx gate-groan
All round the island the gates had been wound back, with a long, low grumble, and were standing on their brakes. #285
From there you could see every one, each with its dot of crew. #455
Nine was the nearest, almost under us. Its dot was orange, and had climbed down into the track to scrape the sill. #286
@sfx clank
@shake
There was a crack that I felt in my feet. #287
@music falling-glass
Eleven gates stayed where they were. The ninth had started for home. #288
@quote
Hatori: Nine is loose. Clear the track. #289
It came out of every loudspeaker on the wall. The orange dot went on scraping. #290
Itsuki: It hasn't gone in. Noemi, she's asleep on her feet, she's not listening to him. She'd hear the siren. #291
Noemi had snatched up the reel. She was trying to get the end of the tape back into the slot, and it was curling away from her in the heat. #292
Itsuki: There isn't time! Use the real one! #293
She crossed the roof. I'll always say that for her; she went straight across, off the path. She tore the lacing, and dragged the canvas away. #294
It was just a lever. It was red, with a wooden grip, worn pale. #295
She put out both hands, and they stopped. #296
They stopped about a centimetre short, with the fingers curved to fit. She leaned on them. I saw her boots slide backwards, she was pushing so hard. #297
There was nothing in the way. I could see daylight between her hands and the wood. #298
Noemi (tearful): Go on. Go on. Oh, please. It's a real one, it's a real one, go on. #299
I had dropped the ices, and I wasn't going to be in time either. Over her shoulder I saw the dot look up, and start for the side, and stick by one foot. #300
@sfx gate-groan
@music off
Forty tonnes of gate stood still. #301
It didn't slow down, or hit anything. It was as if it had remembered something. From the tower there didn't seem to be any gap at all. #302
Then the dot came out of its boot and rolled clear, and the gate slammed. Very small across the hot air came the sound of Koharu Isobe kicking it. #303
Itsuki: She's all right. Noemi. It stopped, I don't know how. She's all right. #304
Noemi (sad): Oh, good. #305
She was still holding the air round the lever. #306
Her face was perfectly dry. In that coat, in that heat, she had stopped sweating, and I'd done enough first aid to know what that meant. #456
Noemi (neutral): That concludes the drill. #307
She folded up sideways, from the bottom. #308

== heatstroke
@bg radio-booth day
@music off
@ambience hum
I don't know how I got her down the ladder. I remember that she weighed much less than the coat. #309
@sfx telephone
Kuroda: Is she breathing? Is she making sense? No, that's no guide. I've got Isobe here, and a foreman in hysterics. You'll have to do it yourself. #310
Kuroda: Shade, water, wet cloths on the neck and wrists. And get that wretched oilskin off her. I've been wanting to since she was eleven. #311
I put her in the hammock, and soaked the cormorant's cushion cover in the kettle. Her eyes were a little way open. #312
I undid the second button, and a hand came up and closed on the third. #313
Noemi (sad): He'll want it back. #314
Itsuki: You're cooking. It's doctor's orders. #315
Noemi (tearful): Somebody's got to be in it. If he comes and there's nobody in it, he'll think I didn't wait. #316
@choice #317
* [0] Leave it on, and pour the water down the neck. #318
  It took four kettles. The coat held it beautifully, and didn't lose a drop. #319
  It worked, in the end, though it was an hour before she stopped calling me Bishop, and Dr Kuroda had things to say. #320
  Noemi (neutral): I've got a wet egg. #321
* [+5] "I'll be in it. I'll keep your place." #322
  The hand thought about that. Then, one finger at a time, it came off the button. #323
  Underneath she was wearing a school gym shirt, and had arms. I put the coat on. It was like being swallowed by a hot tent full of cutlery. #324
  I sat in it for two hours, sponging her wrists, while the sweat ran into my sandals. Every so often she opened one eye, to see that it was being done. #325
  Noemi (sad): It's too big for you, too. #326
  When she could stand, I gave it back, and she checked it over for signs of my having been anyone else. #327
* [-2] "He isn't coming, Noemi. Let go." #328
  I got it off her. She hadn't the strength to stop me. It was the right thing, medically. #329
  She lay with her bare arms crossed on her chest, and looked at it hanging empty on the door, and didn't look at anything else. #330
  Noemi (sad): That's what it did in the dream. #331
  The moment her temperature was down she got up and put it on again, and did up every button. #332
@end
@music low-quarter
By five the sun had gone round to the other side of the tower. She was sitting up, with a jam jar of salt and sugar, making it last. #333
Noemi (neutral): The tape's a June drill, from the year before the flood. Grandpa made it for a man in Norway who collected them. #334
Itsuki: That's him clearing his throat. #335
Noemi (neutral): Eighty-two times I've played it. I thought somebody'd be bound to say, that siren's got a frog. But you know what they're like. #336
Itsuki: Have you ever touched it? The lever? #337
Noemi (sad): Once. #338
Noemi (sad): And never since. I can't. I tell my hands, and they get that far, and stop. #499
She drank some of the jar. #339
Noemi (neutral): I oil it. I do it with a feather, on a stick. It's in lovely condition. It runs off an air bottle, so it doesn't even need the electric. #340
Noemi (sad): I always thought that it was only drills I couldn't do. Because they're pretend. I thought, when it's a real one, it'll be different, my hands will know. #341
Noemi (sad): That's what I've been going on. That's why it was all right to stay up here, and not let them put in the box. #342
Noemi (tearful): And it was the Spanner. It was a real one, and it was her, and I stood there doing a mime. #343
Itsuki: It stopped. #344
Noemi (angry): Not because of me. I can't put that in the log. "Keeper useless, gate had a change of heart." #345
Noemi (neutral): You'll have to report it. I signed a form last week to say that I was alive and competent. It's two lies, that's over the limit for a form. #346
Itsuki: When's the next really big tide? #347
Noemi (sad): You know when. It's the thirty-first. It's the biggest of the year. #348
BEFORE THE TIDE, it had said, in square capitals. I hadn't needed to ask which. #349
Itsuki: That's thirty days. How close did you get, would you say? A centimetre? #350
Noemi (neutral): About that. #351
Itsuki: That's a third of a millimetre a day. #352
Noemi (surprised): What is? #353
Itsuki: Five minutes a night, straight after my whistling. You can go on being hopeless at teaching me, and I'll be hopeless at teaching you. #354
Noemi (sad): And if it's the thirty-first, and I can't? #355
Itsuki: Then I'll be standing next to you, and I'll pull it. I'm not going to be anywhere else, am I? #356
I've gone back to that sentence a good many times. I really did think it was a safe thing to say. #357
Noemi (sad): Why would you? I've done nothing but try to post you somewhere. #500
Itsuki: When you fell over, I couldn't find your pulse. I was looking in the sleeve. It was about ten seconds. #501
Itsuki: I've been giving things marks out of ten all my life, and I didn't have a number for that. #502
She looked into the jam jar. I watched her try two or three jokes, and put each of them back. #503
Noemi (blush): I'm sorry I frightened you. #504
Itsuki: Drink your salt. #505
Noemi (neutral): You might be somewhere else, though. You might be on a ferry. #358
Itsuki: I might be on a ferry. #359
Noemi (smile): They're very good. #360
She had left them out of the programme twice that week. I hadn't mentioned it, in case she put them back. #361

== a-request
@bg radio-booth moon
@music slack-water
@ambience hum
The bag that night was the fattest I'd ever carried. It had all been put through the door by hand, since two o'clock, and it was all for a friend. #362
They wanted brake pins. They wanted chain, and a hard hat, and one boot. Someone had asked for a mattress. #363
Noemi (neutral): We've had a great many requests this evening, and we'll get through what we can. It's been a musical sort of day. #364
She was the colour of lard, and had a wet sock round her neck. She started nineteen records. #365
The last card in the bag was written on the back of a tram timetable. #366
@sfx paper
Postcard: Please play the one about the little tugboat that she used to like. I do not know the number. It is not for anything. Just play it. A Driver. #367
Noemi turned it over, and back. #368
Noemi (sad): It's a hundred and twelve. That's a sump strainer. If I play it, he'll order one. #369
Itsuki: Can't you say that it's only a song? #370
Noemi (neutral): There isn't a code for that. It's never come up. #371
Itsuki: She won't hear it, anyway. She'll be next to the pump. #372
Noemi (sad): He knows that. #373
She put it on. She let it run right to the end, all four verses, with the toots. #374
Over the ironmonger's, the light came on. It stayed on for the whole song, and no sump strainer ever came. #375
Afterwards we went up the ladder, and she stood in front of the lever for five minutes with her hands out, under the full moon. I measured the gap with a ruler. #376
It was twelve millimetres. Then I failed to whistle, and she told me a lie about a boy who put a bead up his nose so as to have somewhere to keep it. #377
@hide noemi
@bg bathhouse night
@music off
@ambience crickets
The bathhouse was dark when I got in. The milk fridge had never been the same since I'd borrowed its catalogue, and as I went by it gave a shudder. #378
@sfx cup-break
Something walked off the top of it and smashed. #379
It was one of Mrs Oda's photographs. There were a dozen up there, and I had dusted round them often: outings, prize marrows, the late Mr Oda holding an eel. #380
This was the one of three small girls on the bathhouse step, with towels on their heads, drinking milk. A scowl, a fringe, and a pair of shut eyes. #381
I'd always thought it was badly taken. They were all squashed over to one side, and they were all laughing at the edge of the frame. #382
@music the-quiet
I picked it out of the glass. It was thicker at that edge than at the other. #383
It had been folded. About a quarter of it was tucked round behind, and had been for so long that the crease had gone white. #384
@sfx door
Oda (neutral): I'll take that. #385
She was in her nightgown, at the foot of the stairs. She had come down all of them, including the third, without a sound. #386
Oda (sad): You'll cut yourself. #387

@ids 565
@title What the Water Kept #1
@recap On her own roof, Koharu told Itsuki that she opened Gate Nine and has never known why. On lantern night Sayo confessed to forging his invitation, though she had read that diving would harm him. #2

== found-out
@outfit koharu festival
@date 9 August
@bg low-quarter roofs
@music off
@ambience cicadas
The Low Quarter's families got down from the tram one at a time, with their shopping baskets, and lined up along the embankment to look at their roofs. #3
There were about thirty of them. Somebody must have run back, because soon there were more coming along the rails, in slippers, doing up their belts. #4
Koharu had put herself in front of the shed door with her arms out, in last night's festival robe. #5
Behind her, something the size of a bus was going thud, thud, thud. #6
Koharu (neutral): It's been a dry summer. #7
Nobody answered. They weren't looking at her. Each of them was looking at a different place. #8
@music low-quarter
Tamura: That's my weathercock. I thought it was a cockerel. All these years I've been telling people it was a cockerel, and it's a fish. #9
Woman: We're behind you, then. Count along. One, two... that's us, with the ladder against the chimney. #10
Man: And I've been blaming your brother for that ladder. #11
Nagi: Well, what a SURPRISE! Who'd have thought it! A pump! In that shed! I'm staggered! Aren't we all staggered? #12
Crowd: We're staggered. #13
Isobe: I thought it was wasps. #14
They weren't very good at being staggered. I put it down to the early hour. #15
Koharu (sad): You weren't meant to see it like this. It's filthy. There's weed all over your tiles, Mr Tamura, I was going to do them first. #16
Koharu (sad): It's not finished. It won't be finished till October. You're not to get your hopes up, and you're not to touch anything, and I'll pay for the electric. #17
She had her chin up and her eyes nearly shut. I'd seen her stand that way once before, with the gate coming. #18
Mrs Oda had come through the crowd, at about the level of its elbows. She inspected the roofs, and the pipe, and the notice about the asbestos. #19
Oda (angry): You've got oil on your mother's good cotton. #20
Koharu (surprised): Yes. #21
Oda (neutral): Cold water and rice bran. Don't rub it. And you were due in my baths three-quarters of an hour ago. #22
Koharu (surprised): Is that all? #23
Oda (neutral): What else would there be? #24
@echo crates oda
  @show oda sad
  They had rehearsed it on Wednesday, with the card on the door and the taps running. Nagi had been asked to do less. #25
  The hard part was the arms. It had been put to a vote and carried that nobody was to hug her, and Fumi could see sixty people holding on to their baskets. #26
  Nine crates were stacked inside that door, and every one had been through her pram. She looked straight at them, and asked herself what they could possibly be. #27
@end
@hide oda
@music significant-figures
The crowd parted again, from higher up. The Director had come out without his clipboard, and didn't know what to do with his chest. #28
Hatori (neutral): To whom it may concern. I have been woken twice tonight, once about a shelf. Isobe, open that door. #29
He was inside for ten minutes. We heard him go all the way round. #30
At one point he said, "Is this a dustbin?" and a little later, quite softly, "Oh, that's neat." #31
Hatori (neutral): It contravenes twenty-three regulations. What does it deliver? #32
Koharu (neutral): Fifty litres a second. #33
Hatori (neutral): The Board's consultant said that nothing under four million could do it. I have his report. It has a ribbon. #34
Koharu (angry): Are you shutting me down? #35
Hatori (neutral): The Institute holds six emergency pumps. They have never been used, as they are for emergencies. It occurs to me that they ought to be tested. #36
Hatori (neutral): A thorough test would take until about the twenty-seventh. They would have to be put somewhere with a lot of water. #37
The date went along the embankment from mouth to mouth. #38
Mr Hirano, who'd been brought in a wheelbarrow, asked what the man had said, and was told, "This month." #39
Koharu (sad): No. #40
Hatori (surprised): I beg your pardon? #41
Koharu (sad): Thanks. No. I've got it in hand. #42
She walked round the back of the shed. I found her with her forehead against the outlet pipe. #43
@hide hatori
@music low-quarter
Koharu (tearful): Six pumps. That's six-sevenths of it done by somebody else. I'd be a seventh. #44
Itsuki: It would be dry in eighteen days. #45
Koharu (tearful): I know what it'd be. I can do the sum, that's what's so rotten. I'm stood here wanting an old man to wait till October so it can be me. #46
Koharu (sad): What sort of person's that? #47
@choice #48
* [-2] "You've done enough. Let them take it from here." #49
  Koharu (angry): Enough? Who's got the figure for enough? Show me where that's written! #50
  Itsuki: You could have a life. #51
  Koharu (angry): I've GOT one, it's in that shed! #52
  She took the pumps, in the end, because of the wheelbarrow. But she didn't speak to me until dinner time. #53
* [+5] "I bet they're in a shocking state." #54
  Her forehead came off the pipe. #55
  Koharu (neutral): They're in that cellar. It's damp, that cellar. #56
  Itsuki: Seals gone, I should think. And he'll have technicians running them. #57
  Koharu (angry): TECHNICIANS? They'll run them dry! They'll put them on the mud with no boards under! #58
  She was round the front again before I'd turned, telling the Director that he could lend them on certain conditions. #59
* [0] "An ordinary one. But you know what the answer is." #60
  Koharu (sad): Course I do. I only came round here to be horrible in private. #61
  Itsuki: Take as long as you like. #62
  Koharu (neutral): No, that's it. That's all there was. #63
@end
@music okinose-morning
It was settled by seven. The new ones would be called Two to Seven, and would take their orders from One. #64
Koharu (neutral): And nobody from the prefabs is to help. That's final. They can watch from behind a rope. #65
Hatori (sad): Is that necessary? #66
Koharu (sad): They've done their bit. They got out of bed. #67
Hatori (sad): Very well. You may have Manabe. #68

== seven-pumps
@outfit koharu everyday
@date 11 August
@bg pump-house day
@music hold-this
@ambience pump
By Tuesday there were seven pumps going on the embankment, and the Stick had run out. We nailed another underneath it. #69
Daigo (laugh): And it's Manabe with the hose! He's got it over his shoulder, he's going for the wall, he doesn't know what it's for but look at the commitment! #70
Koharu (angry): That's the one that's ON, Manabe! #71
@sfx splash
Daigo (surprised): He's been taken out of the stadium! #72
@hide daigo
Koharu (neutral): He's a good Weight, you know. He's got a real gift. I've had to put a new rung on the wall, under the skirting. #73
She had a whistle now, and a plank across two barrels for an office. The water was going down by the height of a step every night. #74
As it went, it started handing things back. They came nosing up out of windows and drifted to the strainers, and my job was to get them off with a rake. #75
We laid them out along the rails to dry. Beyond the rope, the prefabs had brought folding chairs. #76
Koharu never came to these occasions. She'd find something to do underneath Pump Four, where she could hear. #81
Itsuki: One plank, with notches! #82
Nagi: That's my boys! That's how tall they were! Look, that's where the big one stopped having a neck! #83
She carried it off in her arms, bawling. That left one woman from Row D, who had been there since five and hadn't unfolded her chair. #547
Woman: You've not had a biscuit tin? Blue, with a castle. It'd be taped round. I always kept it taped. #548
It came at eleven, into the strainer of Pump Two. The tape was still on. I was so pleased that I ran with it. #549
Woman: That's it. That's my mum's letters. She wrote every week when I was first married. I said they'd be all right, didn't I? I've always said. #550
@music off
She picked the tape off with her nail, and wound it up, and lifted the lid. It was full to the top with grey porridge. #551
Woman: Oh. #552
There was a scramble under Pump Four. #553
Koharu (surprised): Don't stir it! Give it here. You can freeze paper, I'm doing some now. I'll get them apart. I'll do it with a needle, I don't care how long. #554
Woman: There's no apart, love. Look at it. #555
Koharu (sad): There might be a word or two. In the middle. #556
Woman: I used to think of them down there, nice and dry. I used to go through them when I couldn't sleep. I wish it had stopped where it was. #557
Koharu put her hands behind her and lifted her chin. She had been expecting this from somebody for years, and she was almost eager. #558
Koharu (sad): Go on. #559
Woman: Go on what? That's all. I'm just upset. #560
Koharu (sad): I could do the hinge. #561
Woman: I don't want the hinge done. I want my mum. Stand there a minute, would you? I don't like people seeing. #562
So Koharu stood between her and the folding chairs for five minutes, being a screen. Then the woman put the lid back on, and said something, and went home. #563
@music hold-this
Koharu (neutral): She's coming back tomorrow. There's a sewing machine. What's she want to come back for, after that? #564
Itsuki: The sewing machine, I think. #565
@sfx door
@music bathhouse-rules
At noon, somebody knocked on the shed, which no one had ever done. He'd ducked under the rope, and he had his cap in his hands. #91
Isobe: I'm not helping. I only wondered if I might see the motor. #92
Koharu (surprised): Dad. #93
Isobe: There she is. There's my old girl. They told me she'd gone for scrap. #94
He went up to the motor and laid his palm on it, and stood with his head bowed, feeling it go round. #95
Isobe: You've rewound her. #96
Koharu (sad): I took her out of the depot on rollers, when you were at Uncle's funeral. I was fourteen. I let you think it was the council. #97
Isobe: I wrote them a very strong letter. #98
Koharu (sad): I know. I posted it. #99
Isobe: She never ran as sweet as this for me. She never liked the stopping, you see. She always wanted to just go on. #100
Koharu's hand had started creeping along the bench. It found a screwdriver, and she looked her father up and down for something loose. #101
Isobe: There's nothing wrong with me, Haru. You did my glasses on Sunday. #102
Koharu (tearful): Your cap badge is a bit... #103
Isobe: It's not, love. #104
It was terrible to watch. She wanted to say sorry, and he had left her nothing to mend. #105
@choice #106
* [+5] "Isn't that third brush sticking again?" #107
  Koharu (angry): It is not, I did it this... #108
  Koharu (surprised): Oh. It might be. I can never get it quite right. It wants somebody who knows her. #109
  Isobe: Well, I couldn't help. There's the rope. #110
  Koharu (blush): It'd only be a tap. #111
  He took off his jacket and folded it. It was a very long tap. They had the whole brush gear out, head to head, and she let him tell her things that she knew. #112
* [0] Slip outside and leave them to it. #113
  I raked for a quarter of an hour. When I came back they were standing in the same places. #114
  Isobe: Well, that's the twelve-twenty I should be driving. #115
  Koharu (sad): Mind the points by the school. #116
  Isobe: I always do. They're beautiful. #117
* [-2] "I think she's trying to say sorry, Mr Isobe." #118
  Isobe: Oh, I know that, lad. I've always been able to read it. #119
  Koharu (angry): I don't need SUBTITLES. #120
  She went out to shout at Manabe. Her father and I listened to the motor. #121
  Isobe: It's best not to say it for her. She's only got to go back to the beginning and start again. #122
@end
@music hold-this
That evening there were two things left on the rails that nobody had claimed. Koharu said I could have one, as it was traditional to rob the dead. #123
@choice #124
* [set a6_took_marble] A green glass marble, out of a lemonade bottle. #125
  Koharu (neutral): You have to smash the bottle to get those. You lose the deposit. #126
  Itsuki: Somebody thought it was worth it. #127
  Koharu (smile): Somebody got somebody else to do the smashing, I bet. #128
  It went into the pocket with the spanner, and ticked against it when I walked. #129
* [set a6_took_key] A door key, tied to a rubber frog. #130
  Koharu (surprised): Nobody's come for that? I thought they'd all got theirs. #131
  Itsuki: A hundred and thirty have. #132
  Koharu (neutral): Well, don't go trying it in people. #133
  The frog had had one foot chewed off, by someone with a gap in his teeth. I hung it on the nail by my futon. #134
@end
Koharu had climbed on the office, and was looking down Net Lane with her hand over her eyes. The even numbers were lower than the odd, and hadn't shown yet. #135
Koharu (neutral): Thursday, I make it. About teatime. #136
Itsuki: What is? #137
Koharu (sad): Our roof. And me telling you about my hands. #138

== the-rope
@date 12 August
@bg low-quarter night
@music three-burglars
@ambience pump
Koharu (angry): That rope's moved. #139
Itsuki: It can't have. It's tied to two posts. #140
Koharu (angry): The posts have moved. They were by the signal on Monday. They're doing four metres a night. #141
There had been other signs. Hoses that we'd left in a tangle were found coiled. Somebody had been at Pump Six with metal polish. #142
Koharu (neutral): It's sabotage. They're coming in after dark and being useful. Well, I'm not having it. Get down behind these drums. #143
So on Wednesday, instead of sleeping, we lay in ambush, with Daigo posted up a ladder as a lookout. #144
Daigo: It's a tense night here at the embankment. Visibility's poor. Manabe's been told to keep absolutely silent, and I must say he's doing it superbly. #145
At ten past one a shape came along the rails, lifted the rope, and stepped under it with the ease of practice. It was wearing waders, and carrying a colander. #146
It went down the steps to the strainer of Pump Three, and began picking out weed, and putting it in a bag. #147
Koharu (angry): Got you. Lamp! #148
@flash
@music off
Misaki: Oh! Hello, dear. I was just passing. #149
Koharu (surprised): MUM? #150
Misaki: I'm only doing the weed. It does clog so. I've been very careful, I've got your father's waders on. #151
Koharu (angry): You're up to your waist! There's a three-tonne suction on that! Who else is in this? #152
Misaki: Nobody. It's only my night because Mrs Sato's got her leg. #153
Koharu (angry): There's a ROTA? #154
@music low-quarter
She went down the steps three at a time and hauled her mother out by the braces. #155
Then she stood her on the wall and started wringing out her cardigan, while she was still in it. #156
Koharu (angry): What if you'd slipped? What if your hair had gone in? #159
Misaki: Don't shout, dear. I had my net on. #160
Koharu (angry): And who's been polishing Six? #161
Misaki: That's Mr Tamura. He does so want to be useful. #162
Koharu (neutral): And the hoses? #163
Misaki: I couldn't say. I did notice your father's slippers were wet. #164
Koharu (angry): I'll have the lot of you put on the mainland. I'll get a dog. #165
Misaki: Yes, dear. Mind the buttons. You're pulling, Haru. You're hurting a bit. #166
Koharu let go as if the cardigan had been live. She took a step back, and put her hands behind her. #545
Itsuki: Shall I take the colander, Mrs Isobe? #167
Misaki: Oh, thank you, Itsuki. No, I didn't mean stop. It's only a cardigan. Come here. You've missed a sleeve. #168
Koharu (sad): I asked for one thing. I said behind the rope. Why can't any of you just sit there and be given something? #169
Misaki: Well, you never will. You never let me give you so much as a bun. Seven years, Haru. It's not very nice, always being on the other end. #170
Koharu opened her mouth, and came back, and did the sleeve. #171
Misaki: It's my kitchen too, you know. I chose that lino. I'd like to be able to say I'd had a hand in getting it back, even if it was only a colander. #172
Koharu (sad): You shouldn't have to. You didn't do anything. #173
Misaki: No. I didn't, did I? I've thought that a good deal. #174
Misaki: You came up on to this bank that night with your hands behind your back, and I was so glad to see you that I never asked. And then it was too late to. #175
Koharu (tearful): It was a fence. #176
Misaki: I know, dear. Nasty things. #177
Misaki: I should have asked, Haru. You were a little girl, and I was frightened of what you'd say, and I let you go off by yourself with it. #541
Koharu (tearful): You were all right. You did rice pudding. #542
Misaki: I did a great deal of rice pudding. #543
She had taken hold of one of the gloves, by the fingertips. Koharu looked the other way and let it be held. #544
Misaki: I used to do your dressings, and you'd look at the wall and count. You always stopped at forty. #178
Misaki: I've never been able to do forty of anything since. I make thirty-nine dumplings. #179
The pumps went on. I'd lowered the lamp until it lit nothing but four boots. #180
Koharu (sad): Mum. When it's dry, there's something I've got to say. To everybody. #181
Misaki: That'll be nice. Will you want a lunch? #182
Koharu (sad): You might not want to do me one, after. #183
Misaki: Well, I'll do it before, then. #184
She picked up her colander. At the rope she stopped, and looked at it, and at her daughter. #185
Koharu (neutral): Not Three. Three's got a kick. You can do Five, from the bank, with a rake, in daylight. #186
Misaki: And Mrs Sato? #187
Koharu (angry): Don't push it. #188
@hide koharu
@music spoon-thief
She walked her home. I stayed to let Daigo down, since he'd been told not to move. #189
Daigo (sad): Is it over? I shut my eyes. I didn't think I ought to be looking. #190
Itsuki: You can come down now. #191
Daigo (sad): I might stop up a minute. I was going to ring my mum on Sunday, and I never did. #192
Itsuki: Hold on, I'll give you some light for the rungs. #193
Daigo (neutral): You won't. You've got it on her. You've had it on her all the way to the signal, and there's a street lamp there. #194
Daigo (laugh): And I don't want to call it too early, but she's asked me three times today where you'd got to. You were behind her for two of them. #195
Itsuki: We're going home in three weeks. #196
Daigo (sad): I am. I've got a place at a bank. I've been in two girls' heads all summer, and I don't think either of them could pick me out of a line. #197
Daigo (neutral): I don't mind. But she spliced you that bit of string. I'd stay for that. I would, I'd just stay. #198
Itsuki: It's not as simple as that. #199
Daigo (surprised): Isn't it? Which bit isn't? #200
I held the ladder, and tried to think which bit, until he had got all the way to the bottom. #546
By morning the rope had advanced another four metres. Koharu stepped over it without a word, and I noticed that one of the posts had been given a wheel. #201

== net-lane
@date 13 August
@bg low-quarter roofs
@music ferry-weather
@ambience cicadas
@sfx oars
We dived on Thursday morning as usual. #202
She came up with a memory of some stilts. I had to sit on the edge of the pool for a while, looking for my other sock, which I had on. #203
At five she handed the whistle to Daigo and told him not to blow it, and we took the wardrobe down Net Lane. #204
It was a real lane now, with sides. We rowed along at the level of the gutters. #205
Everything was the same soft grey, and steaming, and it stank. #206
Koharu (neutral): Eight. Ten, that's the Satos, they had a piano. Twelve. #207
Itsuki: There are oysters on that chimney. #208
Koharu (neutral): Don't tell Nagi. Ship your oars. #209
Fourteen had come up in the night as far as the eaves. It was just like all the others. #210
She made fast to the drainpipe, without looking, as you'd hang up a coat. #211
Koharu (neutral): Tread where I tread. Dad did this roof. #212
We went up the tiles on all fours. She'd brought a bucket and a brush, and before anything else she scrubbed a patch of the ridge, about two people long. #213
Koharu (neutral): That's my window under there. That's the wash-house. That's sixteen, and that's Mrs Oda's, with the list to port. #214
Between fourteen and sixteen there was a gap of about a metre. #215
A plank had been laid across it, from sill to sill, and wired down. I could see it wavering under the water. #216
Itsuki: Is that one of yours? #217
Koharu (sad): It's my wire. #218
There was a length of string, too, going from one window to the other, with a tin can hanging off each end. #219
Some child in number sixteen had once been worth talking to at night. We both had a good look at that, and put the lid on it. #220
Koharu (neutral): I thought I'd feel more. I thought it'd be like being stabbed. It's just a roof. It's smaller than the one I've got in my head. #221
Itsuki: Yours has had a lot of extensions. #222
Koharu (smile): Is it very bad, in there? You never say. #223
Itsuki: It's the nicest place I go. #224
Koharu (blush): You want to get out more. #225
@sfx splash
Something turned over, down in the yard, and a slow boil came up and spread. It had been about as long as a sofa. #226
Koharu (surprised): No. #227
Itsuki: It can't be. #228
Koharu (laugh): It's the grouper! There's really one! He's been in our kitchen the whole time! I must have been getting him off the sensors! #229
Itsuki: What will happen to him when it's dry? #230
Koharu (neutral): Oh, lord. I'll have to evict the Landlord. #231
She laughed until she had to hold on to the aerial. It went on a bit too long, and I saw her notice that, and let it run down. #232
Koharu (neutral): I brought sandwiches. I thought we'd have them first, in case you don't want to after. #233
Itsuki: I'll want to after. #234
Koharu (angry): You don't know that. Don't say things you haven't looked at. Eat your sandwich. #235
It was egg. She had cut the crusts off mine, and ate them herself, standing on the ridge with her back to me. #236
From there you looked straight up the lane, over the crossing, to the foot of the wall. #237
I hadn't realised. Gate Nine stood at the very end of her street. #238
You could see the one window. #239
Koharu (neutral): Finished? #240
Itsuki: Yes. #241
Koharu (neutral): You've got egg on you. No, leave it. It'll help. #242

== the-ridge
@date 13 August
@bg low-quarter dusk
@music off
@ambience sea
She sat down on the clean patch, at the far end, and put her hands on her knees where she could see them. #243
Koharu (neutral): The gate didn't fail. It's a good gate. It's never failed in its life, and it's had that on a plaque for seven years. #244
Koharu (neutral): There's a sluice inside it, between the pit and the quarter. That's what the crank's for. If the sea's in the pit, and you wind that up, it all comes through. #245
Koharu (neutral): It's forty turns. It's meant for two men. You can't do it by accident, or by leaning on it, or by messing about. #246
@music lanterns
Koharu (sad): I did it. I turned the crank. I let the sea in. #247
A drip fell off the gutter of number twelve. #248
Koharu (sad): Five to midnight. I had to jump to get it over the top, and hang on it coming down. I remember every one. I remember my hands going, at nine. #249
Koharu (sad): It got slippy, so I wiped them on my shorts and went on. #250
Koharu (sad): I knew what it did. That's the thing. I wasn't some kid pressing a button. I'd done a project on it. #251
Koharu (sad): And then I went to the window and watched it go down our street. #252
Itsuki: Why? #253
Koharu (tearful): Yes. That's the one. #254
Koharu (tearful): There isn't a why. I've been through it more times than you've had breakfast. #255
Koharu (tearful): I'm in the crank room, and I'm turning it, and I want it open more than I've ever wanted anything. #256
Koharu (tearful): And where the reason goes, it's just smooth. When you forget a thing, there's a hole. This has healed over, like my hand. #257
Itsuki: Was anyone with you? #258
Koharu (sad): Tokiwa was about, somewhere. I think Urabe had been. I don't know what we were doing there. We weren't even friends. #259
Koharu (sad): I used to make them up. I thought the wall was going to burst. A man made me. I tried one for a whole year where I'd been sleepwalking. #260
Koharu (neutral): But you can tell when a part's not original. #261
Itsuki: Did you never ask the other two? #538
Koharu (sad): Ask them what? "Did you happen to notice why I drowned the town?" Tokiwa had her mum to think about, and Urabe had that coat on. #539
Koharu (sad): I passed them the glue, in class. That's about as near as I got. I always passed it very carefully. #540
Itsuki: Did you know that everyone was out? #262
Koharu (tearful): I don't know. I'd like to say so. And they weren't, were they? He wasn't. #263
She nodded up the lane at the mast, without looking at it. #264
Koharu (tearful): I killed Mr Urabe, and I put my mum's kitchen under the sea, and everybody's. For nothing. Because I felt like it. #265
Koharu (sad): And then the Director stood up in the school hall and said it was metal fatigue. And they all turned round and were nice to me about my hands. #266
Koharu (sad): I was going to own up when the bandages came off. Then I thought, I'll just get a few things mended first, so they'll have something to set against it. #267
Koharu (neutral): That's it. That's what's in the front of that log. You're the only one who knows, and you can take the boat. I'll get Manabe to fetch me. #268
The sun had got down behind the wall, and the whole quarter had gone the colour of a pigeon. She was sitting very straight. #269
I had known most of it since the night of the watch. I'd had five days to get something ready, and I had, and it was no good at all. #270
@choice #271
* [0] "You were eleven." #272
  Koharu (sad): Everybody's been eleven. They didn't all do that. #273
  Itsuki: I mean that nobody would punish you. #274
  Koharu (neutral): No. I'd noticed. I've had to do it all myself. #275
* [-2] "I don't believe it. You'd never do that." #276
  Koharu (angry): I've got the PATTERN on me! #277
  Itsuki: There must be some mistake. #278
  Koharu (tearful): Seven years I've been getting that up the stairs, and you won't even sign for it. It's not some other girl you like, Mainland. It's this one or nothing. #279
  Itsuki: It's this one. I'm sorry. You did it. #280
  Koharu (sad): Thank you. #281
* [+5] "Thirty-one turns with no skin." #282
  Koharu (surprised): What? #283
  Itsuki: You did it. I'm not arguing. But you said they went at nine, and it's forty. #284
  Itsuki: If you found a shaft twisted like that, would you say there'd been no load on it? #285
  Koharu (sad): No. Something must have been pulling on it, hard. I'd say I couldn't find the load. #286
  Itsuki: Nobody does that for nothing. You had a reason, and it's missing. That's all I'd put. Load not found. #287
  She said it over to herself. She went all round it, checking for pity, and when she was sure that there wasn't any, she kept it. #288
@end
Koharu (sad): You've not taken the boat. #289
Itsuki: It's got no steering. #290
Koharu (angry): I'm serious. You should be looking at me different. Go on, have a proper go. #291
I had a proper go. She'd got a smear of roof on her forehead, and her nose was running. #292
Itsuki: It's no use. You'd already done it when I met you. The girl who fell on me had done it. #293
Itsuki: So had the one who held my head up in the bath. I've never met any other Koharu, and I don't want one. #294
Koharu (tearful): That's a stupid argument. #295
Itsuki: Is there another sandwich? #296
Koharu (tearful): You can't want a SANDWICH. #297
Itsuki: I said I would. I've looked, now. #298
She got it out of the bucket. It took her a couple of tries to get the paper off, and then she held it out along the ridge at the full stretch of her arm. #299
I had to move up to reach it. I didn't move back. #300
She cried in stages, with long pauses while the next part was got at. #301
I ate the sandwich. It seemed important to go right through to the end. #302
@music nineteen-minutes
When it was over there were bats out, hunting up and down Net Lane as if they'd never been away. #303
Koharu (sad): I thought it'd be lighter, after. #304
Itsuki: Isn't it? #305
Koharu (neutral): It's the same weight. It's just got two handles. #306
Koharu (neutral): I'm going to tell them, you know. When it's dry. I'll give them their keys back, sort of thing, and then I'll stand on something and say it. #307
Itsuki: Do you want anything held? #308
Koharu (blush): I might. #309

== last-friday
@date 14 August
@bg low-quarter night
@music low-quarter
@ambience crickets
@sfx oars
On Friday it took us fifty minutes to reach the mast. We had to carry the wardrobe over the roof of the chandler's. #310
The ladder had grown three metres of slime at the bottom. The sign that we used to hide behind was up in the air, hiding nothing. #311
Koharu (sad): This is the last one, isn't it? Next week it'll be all mud and gables. She'd see us walking. #312
Itsuki: There's no moon tonight, at least. #313
Koharu (neutral): I did say the middle of August. #314
She went up. I held the boat against the mast, with one hand, while looking over the side. The roof of the hut was only an oar's length down. #315
@sfx crossing-bell
She did the nine, slowly. Then she hung there, and just as I thought she was stuck, she gave it a tenth, with the flat of her glove. It was hardly a pat. #316
The sleeve, up on the tower, had started waving at the first stroke. It slowed down. It stayed out there, quite still, with the cuff hanging. #317
Koharu (sad): That was goodbye. Do you think she got it? #318
Itsuki: I think so. #319
Koharu (sad): I didn't want him to just not turn up. #320
We couldn't leave until she'd gone in, and she didn't go in. Midnight came, and I suppose her listeners sat and heard a record go round. #321
Koharu (neutral): Talk about something. Quietly. Not this. #322
Itsuki: I had a radiogram from my father. #323
Koharu (surprised): I never sent it! You saw me tear it up! #324
Itsuki: It was forwarded from the library. It says, "Hope books good. Do not overdo it." #325
Koharu (smile): What'll you say? #326
Itsuki: I've said, "Books heavy." #327
Koharu (neutral): You'll have to tell him some time. He's going to notice your arms. #328
Itsuki: I thought I might tell him that I want to do a trade. There's a college at home that does marine fitting. #329
Itsuki: It's two hundred kilometres from the sea, they have a tank. #330
Koharu (angry): A TANK? They'll teach you out of a book! They'll have you buying gaskets! #331
Itsuki: Well, I'd need somewhere that takes apprentices. #332
Koharu (neutral): Yes. You would. #333
Itsuki: It's five years, I'm told. #334
Koharu (blush): It's longer if you're left-handed. #335
A little water went to and fro in the bottom of the boat. #336
Koharu (neutral): The gates take apprentices. There's a form. I happened to see one. It's a stupid form, it's only one side. #337
Itsuki: Where did you happen to see it? #338
Koharu (blush): In my top pocket. There was a space, after the radiogram. #339
Itsuki: Koharu— #340
Koharu (angry): Not now! Not over the hut, with her up there. And not the day after I've told you I'm a murderer, you'll be all soft, it wouldn't be a fair test. #341
Koharu (neutral): Sunday. After the lanterns. I'll have had a wash. You told me on the wall you wanted something. You can say what, and I'll say if it's in stock. #342
Itsuki: What time on Sunday? #343
Koharu (blush): Half past eight. #344
Itsuki: Half past eight. #345
Koharu (neutral): Only be sure. I mean it. You volunteer for things. You'd volunteer to be a hat. #346
@choice #347
* [0] "I've never been surer of anything." #348
  Koharu (neutral): That's not saying much. I've seen you pick a bun. #349
  Itsuki: It's a figure of speech. #350
  Koharu (neutral): Well, bring a figure of arithmetic. #351
* [+5] "I'll go over it tomorrow, with a lamp." #352
  Koharu (surprised): Will you? #353
  Itsuki: Every item. I won't tick anything from memory. #354
  Koharu (smile): Do my temper. People skip that. And I'm a bad loser, and I'll never not smell of this. #355
  Itsuki: I'd got those down under features. #356
  She pulled her goggles down, although it was pitch dark, and kept them on most of the way home. #357
* [-2] "You need someone here. I couldn't leave you now." #358
  Koharu (sad): Oh. It's that, is it? #359
  Itsuki: I didn't mean only that. #360
  Koharu (angry): I'm not a thing you've found by the road. If you're stopping because I'm broken, there's a whole quarter here in a worse state. Marry that. #361
  Koharu (neutral): Have another think. You've got till Sunday. #362
@end
At twenty past twelve the window closed. I got out the radio, with the sound right down. #363
@sfx radio-tune
She was reading the tide tables in a funny voice, and doing it very well. #364

Koharu (sad): She's back on the lies. #365
Itsuki: They're good ones. #366
Koharu (sad): They're her best. She only gets those out when it's bad. #367
@sfx oars
We carried the wardrobe back over the chandler's. Halfway across the roof she put her end down without warning, so that I got a drawer in the stomach. #368
Koharu (neutral): Three times I've rung that. Four, with the accident. Do you think it's left her better off, or worse? #369
Itsuki: She washed a window. #370
Koharu (sad): And now she's got a clean window with nothing in it. That's what I do, you know. I've been thinking. I go round making things so they'll be missed. #371
Itsuki: You said you'd look in the hut. #372
Koharu (neutral): I did. What if there's nothing? What if it's just a hut, with a stool in it? What if there's scratches on the door? #373
Itsuki: Then you go up the steps and tell her who's been ringing. #374
Koharu (sad): And the rest. She's first, before the others. She's not in the jar, he isn't either. I tried a washer for him once, and it looked so small I took it out. #375
Itsuki: What did you use instead? #376
She nodded back the way we had come, at Gate Nine. She had oiled its hinge every evening for years, and I had taken it for maintenance. It was his grave. #377
Itsuki: Oh. #378
Koharu (neutral): Got your end? To me. Mind the chimney, it's got somebody living in it. #379
We slid the boat into Cockle Lane. It floated for about ten metres, and sat down on something, and we had to get out and lead it home. #380
The water came up to my chest. It was pitch black, and full of fences. #381
I was halfway to the steps before it struck me that I had got into it without mentioning it to myself. #382
Koharu (smile): I wasn't going to say. #383
Itsuki: Don't. #384
Koharu (smile): I'm not. I'm just walking along next to a man. #385

== twenty-one
@date 15 August
@bg itsuki-room night
@music the-quiet
@ambience crickets
I did go over it. #386
I sat on the futon on Saturday night with the notebook, and went through her from end to end, and couldn't find anything that I'd have taken out. #387
That took until ten. Then, since I had the pencil in my hand, I turned back a few pages. #388
On the sixth of August I had listed my thirty-three childhood memories, with a few words for each, so that I'd know them again. #389
"Number four: on stilts, in wet tar." I shut my eyes and waited for the back of my head to come along. #390
It's a strange thing to read a note in your own writing about something that never happened to you. #391
Number four had gone. So had nine, and ten, and "eel race", which I had underlined, as a particular favourite. #392
I went down the column with the pencil. There were twenty-one. #393
@sfx pinch
Pinch (neutral): Click? #394
Itsuki: Nothing. Stocktaking. #395
She'd had one about stilts, on Thursday. She had told it to me in the boat, with actions. #396
I'm slow about myself, but I can see two things when they're put side by side. The tooth. The wings. The fig, the duct, the plank between the windows. #397
It made no sense. I had grown up inland, with a green gate. #398
But I didn't need to know how the pipe ran. Every time we dived, some of my memories went, and the same ones turned up in her. #399
@hide pinch
And I thought about what was in mine. A boy on his own, doing pointless things, seen from behind. I'd never even liked him much. #400
Then I thought about her in the boat, being stuck in the tar, laughing until she choked. They were the only things I'd ever known her to enjoy owning. #401
@sfx knock
@sfx door
Oda (neutral): I've let down that robe. You'll not go to the lanterns showing your shins, it's disrespectful to the dead. What are you sitting in the dark for? #402
Itsuki: Mrs Oda, if you had something that was no use to you, and it turned out to be somebody else's, you'd give it back, wouldn't you? #403
Oda (neutral): Is this about my nail scissors? #404
Itsuki: It's general. #405
She put the robe down on the end of the futon, and smoothed it, and went on smoothing it. #406
Oda (sad): It would depend what it was holding up. #407
Oda (sad): You put your sandals in the milk fridge this morning. #408
Itsuki: It's been very hot. #409
Oda (sad): What was your mother's name? #410
Itsuki: Why? #411
Oda (angry): Rule fifty. Answer the question. #412
Itsuki: Yukie. #413
Oda (neutral): And what colour was the gate at your first school? #414
Itsuki: Green. #415
It was written on the page in front of me. I'd had to glance down. #416
Oda (sad): That's right. #417
She couldn't possibly have known whether it was right. She stood there with her mouth working, and for once no rule came out of it. #418
Oda (sad): There's a boat on Monday. I only mention it. I'd do you a lunch. #419
Itsuki: I've got an appointment tomorrow at half past eight. #420
Oda (sad): Yes. She's been in to ask how you get grease out of an ear. #421
@hide oda
@sfx door
When she'd gone I tore out the two pages, and looked for somewhere to put them. In the end I gave them to Pinch, who has never been known to give anything back. #422
Twenty-one, at three or four a dive, and five dives left in the summer. It came out nearly even. I remember being pleased by that, as if it were a good fit. #423

== lantern-night
@date 16 August
@bg quay lanterns
@music lanterns
@ambience crowd
@outfit koharu festival
@outfit sayo festival
On the last night of the Festival of the Dead, they give everyone who's been visiting a lantern to go home by, and open Gate One to let them out. #424
It was so still that the candles stood straight up. The whole town was on the quay, talking low. #425
Koharu (blush): Don't look at the ear. It's gone red because it's clean. #426
Itsuki: You've got the oil out of the hem. #427
Koharu (neutral): Rice bran. What time is it? #428
Itsuki: Twenty-five past seven. #429
Koharu (angry): It was twenty past ages ago. #430
She had no tools on her at all. She kept patting the places where they weren't. #431
Koharu (neutral): I've never been to this. I always do the gate, so I don't have to see his go by. Sato's doing it. He'll snatch it, he's got no feel. #432
Itsuki: Who's that one for? #433
Koharu (blush): It's yours. For your mum. I didn't know if you had one. It's got a keel, and it's self-righting. #434
It was the only lantern on the quay with rivets. She had left one side blank, for the name, and brought a pen. #435
I had never had occasion to write it before. It took up less room than I'd expected. #436
Koharu (neutral): What was she like? #437
Itsuki: I don't know. My father says she'd have a go at anything. #438
Koharu (smile): Well, that's not skipped. #439
We found a place by the harbour steps. A long way along, by herself, a small figure was sitting at the edge with a lantern in her lap. #440
Koharu (neutral): What time is it now? #441
Itsuki: Twenty-five to eight. #442
Koharu (neutral): You could say it early. If you had it ready. I wouldn't mark you down. #443
Itsuki: You said half past. I've been in trouble for that before. #444
Koharu (blush): I've made a rod for my own back, with you. #445
@music off
Sayo (neutral): Isobe. Amagai. I am sorry to interrupt. I have tried on four other occasions, and you were always under something. #446
She was in festival clothes, very exactly put on. On her wrist, faintly, the watch was ticking. #447
Koharu (smile): Tokiwa. Nice watch. #448
Sayo (sad): Yes. It has been a great nuisance. I find that I cannot put things off in front of it. #449
Sayo (neutral): I should like to say this to both of you, and I should like not to be helped. #450
@music the-quiet
Sayo (neutral): In April I read my mother's file at the clinic. There is a page in it about Amagai. It gives his name and his rate. I do not propose to go into why. #451
Itsuki: In April? I hadn't been measured in April. #452
Sayo (neutral): Please. I needed a diver who could go deeper than any we have. It was for a purpose of my own. #453
Sayo (neutral): There was no clerk at the Board. I typed your invitation myself, and I took the Director's stamp from his drawer while he was at Gate Six. #454
@if came_asked
  Spelled right and everything, I'd told the deckhand. Well, it would have been. #455
@else
  I still had it. I'd been keeping it flat, in a book. #456
@end
Koharu (neutral): Is that all? You forged a letter? I've nicked a tram. #457
Koharu (smile): And he went and picked me, so you didn't even get him. I ought to be sending you a ham. #458
Sayo (sad): There was a second paragraph. #459
Sayo (sad): It said that he must never be put into the Sounder again. #460
Sayo (sad): It said that to dive would do him harm, that the harm would accumulate, and that it could not be undone. #461
Koharu had been half turned away, toward the water. She came round slowly. #462
Koharu (surprised): You found that after. #463
Sayo (sad): It was on the same page. #464
Koharu (neutral): You'd read it. #465
Sayo (sad): Twice. #466
@reveal invitation
Sayo (tearful): I read that diving would harm him, and then I forged the letter that brought him here to dive. In that order. I have watched every one, and taken notes. #467
Koharu looked at me. I don't know what I was doing. Holding a lantern. #468
Koharu (sad): Twice a week. I've had him twice a week since the Star Festival. I've been looking FORWARD to it. #469
@sfx slap
@shake
@music off
@ambience off
It was a leather glove with a mechanic inside. It turned Sayo half round, and a comb flew out of her hair and skittered down the steps into the harbour. #470
Nobody near us moved. Sayo straightened up, and put her feet together again. #471
Sayo (tearful): Yes. That is about what I made it. #472
But Koharu wasn't looking at her. She was looking at her right hand, out at the end of her arm, with an expression that I hope never to see again. #473
@hide koharu
Then she ran, up the steps and straight through the crowd. #474
Sayo (sad): You will want to hit me as well. I can turn the other way, if you are left-handed. #475
Itsuki: "Again"? You said never again. #476
Sayo (sad): That part is not mine to tell, and I have only a quarter of it. Amagai, have you lost anything? #477
Itsuki: Would you put this in the water for me, at eight? It's self-righting. #478

== half-past-eight
@date 16 August
@bg crank-room night
@music low-quarter
@ambience crickets
I didn't need to knock. I could see from Gate Eight that the window was lit. #479
She was standing at the bench in her mother's good cotton, with her right hand in the vice. #480
She hadn't done it up tight. It was just enough so that it couldn't get out. #481
Koharu (sad): Stay over there. #482
Itsuki: She's all right. She said it was accurate. #483
Koharu (tearful): I didn't tell it to. I was still thinking what to say. I looked round and it was coming back. #484
Koharu (tearful): Seven years I've kept them in. I took one glove off, for one night, and I let it touch your hair, and now look. #485
Koharu (tearful): She's about as strong as a stick of chalk. If she'd been nearer the edge she'd have gone down them steps on her head. #486
@choice #487
* [-2] "She deserved it." #488
  Koharu (angry): That's not the POINT! I don't get to hand out what people deserve! Me, of all people! #489
  Itsuki: I only meant that anyone would have. #490
  Koharu (sad): Anyone can afford to. #491
  She gave the handle another eighth of a turn. It was a long while before she would let me near enough to undo it. #492
* [0] Go over and undo the vice. #493
  Koharu (angry): I said stay there. #494
  Itsuki: You'll lose the feeling in it. #495
  Koharu (sad): That was the idea. #496
  But she let me. She put it under her other arm, and kept it there like a thermometer. #497
* [+5] "Last item. Reason for doing it?" #498
  Koharu (angry): Don't be funny. #499
  Itsuki: I'm not. Look at it, and say it back. #500
  Koharu (tearful): Because she hurt you. Because she sat there with a pencil and let ME hurt you. #501
  Itsuki: So there's no smooth place. #502
  Koharu (surprised): No. It's all there. It goes right through. #503
  Koharu (sad): It was a rotten thing to do, and I know exactly why I did it. Is that what it's like for other people? #504
  Itsuki: Most days. #505
  She thought about that, and then she reached over with her left hand and let herself out. #506
@end
Koharu (sad): I'll have to make her a new comb. #507
@music the-quiet
Through the window, a long way round the wall, the first lanterns were coming out of Gate One and spreading on the sea. #508
Koharu (neutral): What did she mean, again? You've never been here. #509
Itsuki: I don't know. #510
Koharu (neutral): And what harm? She never said what. Is it your heart? Is it your blood? You went wobbly on Thursday. #511
Itsuki: I'd got up too fast. #512
Koharu (angry): Come here. Under the lamp. #513
She did it properly. She looked in my eyes and ears. She had me follow the spanner, and stand on one leg, and she listened to my chest through a length of hose. #514
Koharu (sad): I can't find anything. #515
Itsuki: It's a seven-year-old bit of paper. It might be about some other Amagai. #516
Koharu (neutral): Right. Checklist. I say it, you look, you say it back. You don't say it because you want it to be. Headaches? #517
Itsuki: No headaches. #518
Koharu (neutral): Pins and needles? #519
Itsuki: No pins and needles. #520
Koharu (sad): Anything gone? Anything you had when you got off that boat, that you haven't got now? #521
She had hold of both my sleeves. She'd had a wash. She had a tooth, some stilts and a pair of wings, and they were all the childhood that she owned. #522
If I told her where they came from, she would never dive again, and every one of them would turn into a debt. #523
So I lied to her. I have gone over it more than anything else that summer, and I can't make it come out as a slip of the pencil. #524
Itsuki: Nothing gone. #525
Koharu (sad): You've looked? #526
Itsuki: I've looked. #527
Tick. #528
Koharu (tearful): Oh, thank God. Oh, that stupid, stupid girl, frightening people. #529
She let go, and wiped her nose on her mother's good sleeve. #530
Koharu (neutral): We're not doing tomorrow's, all the same. Not till I've had that log open and seen what's what. It'll be ready Saturday. #531
Itsuki: It's half past eight, by the way. #532
Koharu (sad): I know. I heard it go. #533
Koharu (sad): Not tonight, eh? I don't want it on the same day as that. It'll keep, won't it? #534
Itsuki: It'll keep. #535
We watched the lanterns go out to sea. There was one well ahead of the rest, making about two knots, and leaving a wake. #536
I stood there beside her, smiling, and tried to think what colour my school gate had been. #537

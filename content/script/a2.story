@ids 621
@title Nineteen Minutes #1
@recap Blackmailed into night work, Itsuki cut the gasket that let Pump One start, and the whole town went dark. Koharu sat still for nineteen minutes under the stars, and means to own up to a welder. #2

== terms
@date 8 July
@bg crank-room day
@music three-burglars
@ambience cicadas
On Wednesday morning there was a radiogram form on the bench, held flat with a nut at each corner. #3
Koharu (neutral): Read it. Take your time. Have a pickle. #4
@sfx paper
Itsuki: "To Amagai, cable ship Perseverance. Son not in library. Son on Okinose in a bucket. Signed, A Friend." #5
Koharu (smile): Fourteen words. I've got the money ready in an envelope. #6
Itsuki: How did you find out the ship? #7
Koharu (neutral): Postmistress. I didn't even ask. I said good morning and it came out with the change. #8
Itsuki: So this is blackmail. #9
Koharu (angry): It's a bracket. You've got something of mine, I've got something of yours, and it holds the two of us at a right angle. #10
She had obviously rehearsed. She was leaning on the bench with her ankles crossed, and there was a prompt written on her cuff. #11
The awkward part was that I'd lain awake until two composing a speech, in which I asked to be allowed to help. #12
Koharu (neutral): Terms. One, you never saw any pump. Two, since you've seen it, there's a gearbox that takes two to lift. #13
Koharu (neutral): Three, ten at night till midnight, six nights a week, on top of days. Four, you hate it. #14
Itsuki: That's a term? #15
Koharu (neutral): You're there against your will. You get nothing out of it. Nobody's doing anybody any favours, and nobody has to be grateful after. #16
Itsuki: And if I'd been going to offer anyway? #17
Koharu (angry): Then it's off. I don't take help. I'll do the gearbox with a lever, if it takes till Christmas. #18
She meant it. She'd had that gearbox on the floor since March, I found out later, and had been walking round it. #19
@choice #20
* [0] "Can I think it over?" #21
  Koharu (surprised): Think what over? It's blackmail. There isn't a brochure. #22
  Itsuki: I like to feel I've shopped around. #23
  Koharu (neutral): You've got till I finish this pickle. #24
  It wasn't a large pickle. I said yes at about the stalk. #25
* [-2] "Tear it up. I want to help you. You deserve some help." #26
  Koharu (angry): I what? #27
  Itsuki: Four years, all on your own. Anyone would want to— #28
  Koharu (angry): Say "deserve" again and I'll send it with a photograph. #29
  It took me twenty minutes to convince her that I'd been lying, and was really quite a selfish person. She never looked entirely satisfied. #30
* [+5] "You monster. You leave me no choice." #31
  Koharu (surprised): That's right. #32
  Itsuki: I shall resent every minute. #33
  Koharu (smile): Good. See you do. #34
  Her shoulders came down from round her ears. She gave me the rest of the pickles. #35
@end
Koharu (neutral): Why doesn't he know, anyway? Your dad. It's a summer job, it's not piracy. #36
Itsuki: He's funny about the sea. #37
Koharu (surprised): He lives on it. #38
Itsuki: About me and the sea. He turns over when it comes on television. We went on holiday to a cement works once. #39
Koharu (smile): Was it good? #40
Itsuki: You'd have loved it. #41
Koharu (neutral): What's your mum say? #42
Itsuki: She died when I was two. It's all right. I'm told we got on. #43
Koharu said nothing at all. She looked at me, and at the bench, and then she took my wristwatch off me and put a new pin in the strap. #44
Itsuki: That was fine as it was. #45
Koharu (sad): It was going. #46
I started a new list that evening, on the page after Odd Things. I called it Repairs, and ruled it in two columns. #47
On the left I put "bag strap", "bicycle" and "watch pin". On the right I put what they meant. So far they all meant "sorry". #48
Koharu (neutral): We'll want a name for it, for in front of people. I can't go shouting "pump" across the high street. #49
@choice #50
* [set a2_code_aunt] "Your aunt. We're visiting your aunt." #51
  Koharu (neutral): I haven't got an aunt. #52
  Itsuki: Then nobody can check. #53
  Koharu (smile): Auntie's leaking again. Auntie needs her bottom plate off. Yes, that's good, nobody'll ask a thing. #54
* [set a2_code_choir] "Choir practice." #55
  Koharu (surprised): Who's going to believe I'm in a choir? #56
  Itsuki: Nobody. They'll think it's a cover for something, and be too tactful to ask what. #57
  Koharu (neutral): That's twisted. Is that what it's like on the mainland? All right. You're an alto. #58
@end
She folded the radiogram in four and buttoned it into her top pocket, where I could see the corner. #59
Koharu (neutral): Ten o'clock. Wear something you've gone off. #60

== night-shift
@date 10 July
@bg pump-house night
@music hold-this
@ambience crickets
Koharu (angry): Up. Up! Your up, not my up! Now toward the wasps. #61
Itsuki: There aren't any wasps. #62
Koharu (angry): Toward where I SAID there were wasps! #63
@sfx clank
The gearbox weighed as much as both of us and had corners where other things have handles. It took three nights to get it a metre off the floor. #64
On Friday, an hour into the shift, it dropped over its four studs. #65
Koharu (surprised): It's on. #66
Itsuki: So's my sleeve. #67
Koharu (laugh): It's on! Four months I've been barking my shins on you, you fat pig! Who's on the floor now? Eh? Who's on the floor? #68
Itsuki: Koharu. The sleeve. #69
She cut it off at the shoulder. It's still under there, as far as I know, and is the only shim in the machine made of poplin. #70
I slid down the wall and drank barley tea out of a jam jar. She had hers walking about. #71
Itsuki: Where did you get a tram motor? #72
Koharu (neutral): There used to be two trams. #73
Itsuki: Does your father know? #74
Koharu (neutral): He knows there used to be two trams. #75
Itsuki: And the rest? #76
Koharu (smile): Gearbox is off the Lucky Gull, that sank. Pipe's from the old ice works. The switch is out of the school, they never used that side of the hall. #77
Koharu (neutral): Impeller's the weak bit. That's the fan inside, that does the actual throwing. It ought to be bronze. I made it out of woks. #78
Koharu (neutral): Here, you've been to a proper school. Can you do letters? It's under term three. #601
She reached behind the map and brought out a writing pad. It was down to its last few sheets, and the top one said DEAR SIR, YOUR HOUSE. #602
Koharu (neutral): When it's dry, I can tell the rest by shouting. But there's one went off the island. We're fourteen, Net Lane, Mrs Oda's eighteen, and he's in between. #603
@music low-quarter
Every other house on the map had a name and a column of notes, overheard from under sinks. Sixteen was a clean white square. #604
Itsuki: You don't know who lived next door to you? #605
Koharu (angry): A man. He was away a lot. Nobody ever brings him up. I'll find out where to send it when I've got something fit to send. #606
Itsuki: All right. What can we tell him about the property? #607
Koharu (neutral): Back window sticks. You've to lift it and push. From outside, that is, off the wash-house roof. #608
Itsuki: I don't think we should tell him that you know that. #609
Koharu (sad): No. I don't know why I do. I've got school, and having my hair washed, but all the playing out's gone. #610
Itsuki: I remember heaps. I just seem to have spent all of it alone, showing off. #96
Koharu (smile): Who to? #97
Itsuki: That's never been clear. #98
Koharu (neutral): Well, show off now. Put that he can come home. #621
I put it nicely. I said that we had pleasure in informing him, and that he would find everything just as he had left it. She had me read that part twice. #611
Koharu (smile): That's got him. He'll be on the next boat. Wouldn't you? Say it was your dad opened that. #612
Itsuki: Mine? He'd put it in the stove. #613
Koharu (surprised): What for? #614
Itsuki: He doesn't keep things. We haven't a photograph in the house. Perhaps your man's the same, Koharu. Everyone else stayed. Perhaps he's glad it's under there. #615
I'd only been answering the question. She looked at the gearbox, and I saw that in four years it had never crossed her mind that anyone might not want it. #616
Koharu (sad): He left his washing out. You can see the pegs, on a clear day. You don't leave washing if you're glad. #617
Itsuki: No. I expect it's only my father. #618
Koharu (angry): Well, he's getting drained. I can't go round him. Cross out the pleasure, and put, "It's there if you want it." #619
She put the pad back behind the map. Then she stood looking at the white square, not drinking her tea, and I thought that I had better cheer her up. #620
Itsuki: Do you want to hear a joke? There's an octopus, and somebody hands him a set of bagpipes— #100
Koharu (neutral): Heard it. #101
Itsuki: Where? #102
Koharu (neutral): Don't know. Twice, though. #103
Itsuki: All right, here's one you can't have. A squid goes into a. #104
@music off
She waited. The crickets went on outside. #105
Koharu (surprised): Into a what? #106
Itsuki: That's all there is. I've had it for as long as I can remember. I've looked in books. I think it's funnier that way, actually, it sort of leaves you— #107
@sfx cup-break
The jam jar had broken in her hand. She hadn't dropped it. Tea ran out between the fingers of the glove. #108
Koharu (angry): That's not a joke. You don't start a thing and just stop. People are listening! People are stood there waiting for the rest! #109
Itsuki: Are you cut? #110
Koharu (angry): Course I'm not cut, it's cowhide! #111
She looked at the glass, and I saw that she had no more idea than I did what had just happened. #112
Itsuki: There might be some in the glove. #564
Koharu (angry): Then it can keep the rest company. #565
I fetched the dustpan and swept round her boots. She lifted one, and then the other. #566
Koharu (neutral): That was a faulty jar. #567
Itsuki: I thought so when I saw it. It's a faulty joke, too. I'm withdrawing it until I've got the missing part. #568
Koharu (surprised): What part? #569
Itsuki: The end. I shouldn't have had it on the road. #570
Koharu (neutral): No, you shouldn't. Tie a label on it. Who told it you, anyway? They want reporting. #571
Itsuki: Nobody, that I know of. I had a fever when I was eleven, and when I came round it was just there. #572
Itsuki: I tried it on my father once. He went and stood in the garden. #573
Koharu (neutral): Sensible man. It could be anything, that's what gets me. A bank. A dentist's. He's stuck there in the doorway with all his legs. #574
Itsuki: I'm sure he's all right. #575
Koharu (angry): You don't know that. #576
Koharu (sad): When you do get the end, I want it. First. Before you go telling it to Manabe. #577
@music hold-this
Koharu (neutral): Ten to twelve. Go on, or you'll break rule one. #128
Itsuki: What about you? #129
Koharu (neutral): I'll just do up these four nuts. #130
@hide koharu
When I passed the end of the embankment at half past five next morning, the light was still showing under the door. #131

== the-stick
@date 12 July
@bg low-quarter dusk
@music ferry-weather
@ambience cicadas
Koharu (neutral): Now, you're not going to like this, so I've brought you a bun. #132
It was Sunday evening, and the whole town was indoors having its bath. At the foot of the embankment, something was nudging the stones. #133
Itsuki: That's a wardrobe. #134
Koharu (angry): It WAS a wardrobe. It's been a boat for three years. It's got rowlocks. #135
Itsuki: It's got a mirror. #136
Koharu (neutral): So you can see where you're going. I don't know why they don't all have them. #137
Across it lay a plank painted in red and white centimetres. We had to nail that to a telephone pole, so as to know if the water ever went down. #138
Koharu (neutral): One holds, one hits. I've tried it on my own and I just go backwards. It's sixty metres out. #139
Itsuki: How deep is it there? #140
Koharu (neutral): Do you want the number? #141
Itsuki: No. #142
Koharu (sad): You can say if it's a no. It's not in the terms. I left it out on purpose. #143
I have mentioned that I volunteer first. By the time the thinking caught up, I was sitting where the shoes go, wearing a waistcoat made of net floats. #144
@sfx oars
Koharu (neutral): That'll hold up ninety kilos. I tested it on an anvil. You couldn't sink in that if you had a degree in it. #145
Itsuki: When did you make this? #146
Koharu (blush): I had it lying about. #147
It had MAINLAND on the pocket. #148
I looked at the bun. I gave it my whole attention. It had a few sesame seeds on top, and I'd got to know them quite well when the oars stopped. #149
Koharu (neutral): Pole. Arms round it, plank in between. Like it's come back from the war. #150
@sfx knock
I embraced the pole. She put in six nails, each about a finger's width from some part of me. #151
Koharu (smile): Nought. That's where it is now, dead on the nought. That's the Stick, that is, and one day it's going to be up in the air looking stupid. #152
Koharu (neutral): Done. You can go back to your bun. Or you could look down. Only it's clear tonight, and it's not often. #153
@music low-quarter
She said it quite lightly, stowing the hammer. It came to me that she'd been rowing over this for three years and had never had anyone to say "look" to. #154
I moved my eyes to the edge of the wardrobe, and then, a bit at a time, over it. #155
There was a road down there. It had a white line along the middle. #156
The low sun went in sideways and lay on the roofs. Every one had its aerial. #157
A shoal of something turned the corner by the post box and went off up a side street. #578
Itsuki: There's a bus shelter. #158
Koharu (neutral): We never had a bus. It was a grant. #159
Itsuki: It's all just there. I thought it'd be ruins. #160
Koharu (smile): That's what I keep telling... well, nobody. It's not broken, it's only wet. #161
Koharu (smile): That's Tamura's, with the green tiles. That's the chandler's. That's where I was sick on a priest. #162
Itsuki: And round that corner there's a wall with bottle ends set in the top, and a fig. #163
Koharu (surprised): You can't see that from here. #164
Itsuki: Can't I? #165
She gave one pull on the left oar. The corner slid by underneath us. The fig was a bundle of black sticks, but the bottle ends winked up green and brown. #166
Itsuki: It must be on your map. #167
Koharu (neutral): Must be. #168
It wasn't. I had known what was round a corner in a town where I'd never been. I checked the map that night, and from the thumbprint on it, so had she. #169
Koharu (neutral): You've been looking in the water for four minutes, by the way. #170
Itsuki: I wish you hadn't said that. #171
Koharu (neutral): Don't grab the sides! Grab the rail! That's what it's there for, it's had coats on it! #172
@sfx oars
I went home holding on to the coat rail with my eyes shut. She rowed very smoothly, and didn't laugh at all. I could hear her not doing it. #173

== monday-dive
@date 13 July
@bg sea-house shallows
@music shallows
@ambience underwater
By my third dive I had stopped being sick beforehand, and had begun to nod to the grouper. #174
Koharu (neutral): Meter's where it always is. Mind the ceiling, I've got it off. #175
Itsuki: Still looking for the leak? #176
Koharu (angry): It's moved. #177
I shifted the octopus and read the dials. On the way out I trod on something, just inside the door, that hadn't been there when I came in. #178
It was a milk tooth, with a length of cotton tied round it. #179
Koharu (surprised): What've you got? Is that off the ceiling? #585
Itsuki: I think I may have brought it in on my shoe. #586
She came down the stepladder and hauled in the cotton, hand over hand. Out of the passage, ringing its bell, came a small red bicycle. #587
Koharu (smile): That's mine! That's my Comet! I'd forgotten I ever went anywhere on it. #588
She turned the tooth over, looking for the damage, and then stood it on the windowsill in an egg cup. #589
Koharu (blush): If you tread in any more, I don't mind. #590
@sfx splash
@bg sounder-hall lit
@music spoon-thief
@ambience hum
@hide all
Daigo (sad): Six minutes, and he's out. Manabe did an hour this morning and came up with "wettish". How d'you do it? Is it the breathing? #180
Itsuki: I don't do anything. It's just a number I've got. #181
Daigo (sad): No, go on. I've been doing press-ups. I've given up sugar. You can tell me if it's something hard, I don't mind hard. #182
He had a pencil ready. I had never been asked for the secret of my success before, and I'd have given a good deal to have one. #595
Itsuki: I could show you how to cut a gasket. I'm terrible at that. #596
Koharu (laugh): Ha! #183
She had sat up in her cradle with water pouring out of her sleeves, and was laughing at the opposite wall. #184
Daigo (surprised): Is that at me? It's all right if it is. #185
Koharu (laugh): Not you. I've just remembered something. I pulled somebody's tooth out with my bike! Tied it on the rack and went off down School Steps! #186
Koharu (smile): Only he ran after me. He ran the whole way, so it wouldn't pull. Right down to the crossing with his mouth open. #187
Itsuki: Who did? #188
Koharu (surprised): Some kid. #189
Koharu (neutral): That's funny. I haven't thought of that in... I've never thought of that. #190
I had one about running downhill with my mouth open, I was nearly sure. I almost said so. But she looked so pleased to have it to herself. #191
Daigo (neutral): You want to find him, that kid. Buy him a drink. I've still got all mine from the infants', we go bowling. #597
Koharu (sad): There's only ever been the one school. I know everybody who went to it. #598
Daigo (laugh): Well, there you are, then! It won't take a minute! #599
I watched her go along the register, desk by desk, and get to the end. #600
@hide daigo
@music significant-figures
Sayo (neutral): Isobe. A word, if you have finished dripping. #192
Koharu (neutral): Tokiwa. #193
Sayo (neutral): You signed out sixty metres of heavy cable on Saturday. Under "purpose" you have written "yes". #194
@if a2_code_aunt
  Koharu (neutral): It's for my aunt. #195
  Sayo (neutral): It is rated at four hundred volts. #196
  Koharu (neutral): She's a big woman. #197
@elif a2_code_choir
  Koharu (neutral): Choir practice. #198
  Sayo (neutral): It is rated at four hundred volts. #199
  Koharu (neutral): It's a modern piece. #200
@end
Sayo (neutral): I do not care what it is for. I ask only because the island's supply is not large. Do you expect to be using a great deal of it on any particular evening? #204
Koharu (angry): No. Do you? #205
Sayo (neutral): No. #206
Koharu (neutral): Well, then. #207
Sayo (neutral): Quite. #208
They looked at each other's collars. Two people have seldom been so relieved to have got away with something. #209
Sayo (neutral): Amagai, you have a burn on your wrist and you have lost a sleeve. Have you lost anything else? #210
Itsuki: I don't think so. #211
Sayo (sad): No. Well. Carry on. #212
@hide sayo
Itsuki: Were you two ever friends? #213
Koharu (neutral): Me and Tokiwa? We were in the same class. Her and me and Urabe. I think we used to stand near each other. #214
Itsuki: What happened? #215
Koharu (neutral): Nothing. It's like when you find three bolts in a drawer, all the same size. They must have come off something. #216
She wrung out her ponytail and went to see about a squeak. #217
@hide koharu
I did look for my memory of running downhill, that night. It wasn't there. But I was very tired, and there were plenty of others. #218

== rule-one
@date 14 July
@bg bathhouse night
@music bathhouse-rules
@ambience crickets
On Tuesday we lost track of time inside the casing, and I came in through the bathhouse door at ten to two with my shoes in my hand. #219
@sfx door
The light went on. She was sitting behind the counter in a hairnet. #220
Oda (angry): Rule one. #221
Itsuki: I know. I'm sorry. I was— #222
@if a2_code_aunt
  Itsuki: Koharu's aunt had a bad night. #223
  Oda (neutral): Did she. I was at school with both that girl's grandmothers, and it's the first I've heard of her. #224
@elif a2_code_choir
  Itsuki: Choir practice ran over. #225
  Oda (neutral): Did it. You've got some of the descant in your hair. #226
@end
Oda (angry): You're not going up my stairs like that. Hands. On the counter. Other side. #229
She went at them with a nailbrush and something out of a tin that was meant for floors. #230
Oda (neutral): Blister. Burn. What's this one? #231
Itsuki: Wok. #232
Oda (neutral): Two weeks ago you had hands like a bishop. Is she feeding you? #233
Itsuki: I've had some pickles. #234
Oda (neutral): Is she sleeping? #235
Itsuki: I've seen her blink slowly. #236
Oda (sad): She did my roof the first winter. Twelve years old. I came out in the snow and there she was, up on the ridge with a mouthful of nails. #237
Oda (angry): I told her to come down or I'd fetch her mother. She said her mother's was done. #238
Itsuki: Why does she do it? #239
The brush stopped, and then went on rather harder. #240
Oda (neutral): Some children collect beetles. #241
There was a row of hooks behind her for the locker keys, each with its wooden tag. The last hook had an ordinary door key on it, with no tag at all. #242
It was the only one that shone. You'd have to rub a key most days to keep it like that, by the sea. #243
Itsuki: Is that eighteen, Net Lane? #244
Oda (angry): Who told you the number? #245
Itsuki: I saw it on a map. #246
Oda (neutral): Hm. I wonder who'd have a map. #247
Oda (sad): I locked up, you know. Siren going, old Urabe hammering on the shutters, and I stood there in my nightdress and tried the handle twice. #248
Oda (neutral): We all did. You ask along the prefabs. There's a hundred and thirty keys up there, in tea caddies. #249
Itsuki: Would you go back? If it were dry? #250
Oda (angry): To that? It had a damp wall before. The stairs were a scandal. You could hear next door turning over in bed, and he was a very restless child. #251
Itsuki: I thought next door was a man who was away a lot. #252
Oda (neutral): The other side. #253
Itsuki: The other side's the tram shed. #254
Oda (angry): Rule twenty-six. No geography after midnight. #255
She threw my hands back at me. Then she reached under the counter and banged down a two-tier lunch box, tied in a cloth. #256
Oda (neutral): That's gone off. Take it with you tomorrow, wherever it is you don't go, and get rid of it. The bottom half's gone off with extra ginger, how she likes it. #257
Itsuki: She won't take it. She doesn't take anything. #258
Oda (neutral): Then don't give it to her. Leave it on top of something she needs. #259
Oda (sad): And rule one's two o'clock, from now on. It always was. You misheard. #260

== the-other-tram
@date 15 July
@bg pump-house night
@music three-burglars
@ambience crickets
@sfx tram-bell
On Wednesday we had the cover off the motor, and its insides laid out on newspaper, when we heard a tram. #261
Koharu (surprised): There isn't a tram. It's gone half past ten. There hasn't been a tram down this end for seven years. #262
Itsuki: It's stopping. #263
Koharu (surprised): It's Dad. He takes it for a run when he can't sleep. He's never come this far! Get out there! Head him off! #264
Itsuki: With what? #265
Koharu (angry): I don't care! He did his apprenticeship on this motor, he'll know it by the smell! #266
@hide koharu
@sfx door
@bg low-quarter night
The tram stood at the end of the rusty rails with all its lights on. Mr Isobe climbed down in his cap and pyjamas. #267
Isobe: Evening. I thought I saw our Koharu's bicycle. #268
Itsuki: It's a common make. #269
Isobe: With the vice. And there's yours, leaning on it. #270
Itsuki: Yes. #271
Isobe: And you've lost some buttons, and you're all out of breath. #272
I'd been holding up an armature. I saw what he was beginning to think, and I could either let him think it or let him look in the shed. #273
Itsuki: We come here to be alone, Mr Isobe. #274
@sfx clank
Inside, something heavy rolled off a bench. #275
Isobe: With the wasps? #276
Itsuki: You stop noticing. #277
Isobe: Well. Well, well. Her mother and I used to go to the net store. You do stop noticing. #278
@music nineteen-minutes
He sat down on the step of the tram and moved over, so I had to sit too. He'd brought a flask. He was looking at the water, at one particular bit of it. #279
Isobe: I ought to ask you your prospects. I'll be honest, I'm just pleased she's got somebody. She's never brought a friend home. #280
Itsuki: It's very early days. #281
Isobe: She was a lazy little thing, you know. You won't credit it. We used to have to tip the futon. She'd lie on that wall all afternoon, giving orders. #282
Itsuki: Koharu? #283
Isobe: Always had the ideas, and always got somebody else to carry them. And laugh! You could hear her at the depot. #284
Isobe: Then we had the water, and she hurt her hands. On a fence, she said. Six weeks in bandages. And the day they came off she asked for a screwdriver. #285
He poured some tea into the lid of the flask, and gave it to me, and then had nothing to drink out of. #286
Isobe: It's a wonderful thing, never to have a door that squeaks. People envy us. Only you do sometimes wish you could hear her come in. #287
Itsuki: Have you told her that? #288
Isobe: I started to, once. She reconditioned my razor. #289
Isobe: I don't know what's the matter with her, and I'm her dad. #594
Isobe: So I go along, and I come back. I thought if I kept to the timetable she'd know where to find me. #290
He stood up and brushed down his pyjamas. On the top step he paused, and lifted his nose. #291
Isobe: Funny. Warm shellac. I could have sworn that was old Number Two. #292
Itsuki: It's my hair oil. #293
Isobe: Is it? It's very nice. Tell her the third brush always did stick, and it wants a tap. If that's any use to you. With your hair. #294
@sfx tram-bell
He walked through to the other end, and drove away backwards. #295
@bg pump-house night
@music hold-this
She was standing just behind the door, the colour of a fire bucket. #296
Koharu (blush): ALONE? #297
Itsuki: You said you didn't care what. #298
Koharu (angry): I meant say there'd been a murder! He'll tell Mum! She'll start airing things! #299
Itsuki: How much did you hear? #300
Koharu (sad): Nothing. It's a thick door. #301
It was made of tea chests. She crouched down over the newspaper, found the third brush, and gave it a tap. It slid home. #302
Mrs Isobe told me afterwards that their front door began to squeak that very week, and that nobody could account for it. #303

== number-fourteen
@date 16 July
@bg pump-house night
@music hold-this
@ambience crickets
I left Mrs Oda's lunch box on top of the torque wrench. Koharu ate her way down to the wrench, two nights running, without appearing to notice. #304
By Thursday there was one job left. The big pipe had to be joined to the casing, at a flange as wide as a bicycle wheel, with twelve bolts. #305
Koharu (neutral): And this is what goes in between. Wash your hands. No, don't touch it, just wash them near it. #306
She drew it out from behind the map: a single sheet of rubberised cork, a metre square, in tissue paper. #307
Koharu (neutral): Marine grade. Only thing in here I paid for. It was five weeks' wages and it came on the ferry in its own seat. #308
Itsuki: Is there a spare? #309
Koharu (neutral): There's a spare in Osaka. #310
She laid it on the flange, picked up the little hammer, and stood there. I held the lamp where she was looking. #311
@music off
The hammer head was wavering. She frowned at it and took a fresh grip, and her fingers wouldn't go all the way round. #312
Koharu (angry): Come on. #313
She tried the other hand. She put the hammer down and leaned on the bench with her palms flat, bending them back, and I heard the leather creak. #314
Itsuki: Cramp? #315
Koharu (sad): They go tight. When I've done a lot. It's just the skin, it's not as stretchy as some people's. It goes off in a day or two. #316
Itsuki: Then we'll do it on Sunday. #317
Koharu (angry): It's got to be tomorrow. No moon, and the tide's going out, so nobody'll see the outfall. It's a month till I get that again. #318
She picked the hammer up between her wrists. I watched her seriously consider it. #319
Then she put it down, and addressed the wall. #320
Koharu (neutral): Your gaskets. What number are you up to? #321
Itsuki: Thirteen. #322
Koharu (neutral): What was wrong with thirteen? #323
Itsuki: You said it looked like a map of somewhere. #324
Koharu (sad): I say a lot of things. It'd have held, nearly. #325
Five weeks' wages lay on the flange, looking very clean. #326
@choice #327
* [-2] "Leave it to me. Go home and rest those hands." #328
  Koharu (angry): Go HOME? #329
  Itsuki: I only meant you needn't watch. #330
  Koharu (angry): It's my pump! It's my cork! You're not taking over, you're an attachment! #331
  She stood so close behind me that I could feel her disapproving through my shirt. #332
* [+5] "You listen. I'll just be the hammer." #333
  Koharu (surprised): I'd be doing it, really. #334
  Itsuki: Obviously. I haven't the training. #335
  Koharu (neutral): You'd be a sort of handle. #336
  She came round and stood at my shoulder, and laid her ear almost on the cork. #337
* [0] "I'll ruin it. You know I will." #338
  Koharu (neutral): Probably. #339
  Itsuki: And then you'll kill me. #340
  Koharu (neutral): Not with these hands. You'd have till Sunday. Pick it up. #341
@end
@music nineteen-minutes
Thud. Thud. Thud. Tick. #342
Koharu (neutral): There. Stay on that. Smaller. You're not knocking on a door, you're asking if it's awake. #343
Tick, tick, tick. A hair-thin line began to show through the cork, curving away from the hammer. #344
Koharu (neutral): Do two bolt holes now and drop bolts in, so it can't creep. Opposite ones. Good. Breathe, it's not contagious. #345
She talked me round the first quarter. On the second quarter she only said "in" and "out". Somewhere on the third I noticed that she had stopped. #346
I nearly looked up. But the tick was right there, just ahead of me, and I could feel through the handle where it was going to be next. #347
I'd never had that before. With pottery and the clarinet and the others, I'd always been waiting to be told how I was getting on. #348
It took fifty minutes. The middle dropped out by its own weight, and the outside slid to the floor in one piece, and what was left was a ring. #349
Koharu (neutral): Give it here. #350
She hung it over her wrist and turned it round under the lamp. She counted the holes. She counted them in the other direction. She smelled it. #351
Koharu (neutral): There's a whisker on number seven. #352
Itsuki: Is that bad? #353
Koharu (sad): No. I just wanted there to be something. #354
@if a1_wish_gasket
  Koharu (neutral): Don't go thanking any stars, either. I was here, and they never lifted a finger. #355
@elif came_earn
  Itsuki: I told a man on the ferry that I wanted to be good at something. #356
  Koharu (neutral): Well, don't ring him yet. But find out the number. #357
@else
  Koharu (neutral): That's a gasket, that is. If I found that in a shop I'd be annoyed at the price. #358
@end
She took a paint pen in her fist and wrote 14 on the edge, where it would show when the bolts were done up. #359
Itsuki: Doesn't it go on the nail? #360
Koharu (smile): Nail's for the ones that don't work. This one's got to go and be squashed. #361
I did up all twelve bolts myself, in a star pattern, while she stood by with her hands in her armpits and told me I was doing it wrong in the correct order. #362
In the morning, the arrow on the crank room wall had been rubbed out and drawn again next to Lamp. Neither of us had any idea who could have done it. #363

== switch-on
@date 17 July
@bg pump-house night
@music three-burglars
@ambience crickets
There was no moon on Friday. We met at nine, by separate routes, and she made me give the password although she could see me. #364
Koharu (neutral): Checklist. I say it, you look at it, you say it back. You don't say it back because you remember it. You look. #365
Itsuki: Is all this necessary? You built it. #366
Koharu (angry): That's when it's necessary. Nobody ever got killed by a machine they didn't trust. Foot valve. #367
Itsuki: Foot valve. #368
Koharu (neutral): Primed. #369
Itsuki: Primed. That was ninety buckets, by the way. #370
Koharu (neutral): Guard on. Rags out. Crab out. #371
@sfx pinch
Pinch (surprised): Click. #372
Itsuki: Crab coming out now. #373
@hide pinch
The cable ran out of the window and along the sleepers to the tram's feeder box, where it had been introduced to the public supply. #374
Itsuki: How much electricity does it use? #375
Koharu (neutral): About a tram. #376
Itsuki: And the tram's stopped for the night, so there's a tram going spare. #377
Koharu (smile): You're getting a feel for it. Tram and a half, starting up. There's a fuse, anyway. That'll go before anything else does. #378
She went round once more, touching things. She straightened the map. She moved an oil can two centimetres, and moved it back. #379
It was twenty-five to ten. The switch was a big copper knife with a wooden handle, still labelled STAGE LEFT. #380
Koharu (neutral): I might just have the gland out again. #381
Itsuki: You've had it out twice. #382
Koharu (neutral): It's a bit warm for pumping. Water's thicker when it's warm. Or thinner. One of them. #383
Itsuki: Koharu. #384
Koharu (sad): Four years it's been going to work. It's been lovely. Every night I've come in here and it's been going to work. #385
She had her hand a few centimetres from the handle. It was the hand that she was watching. #386
Koharu (sad): I don't like big switches. Levers, handles. Anything where you do one thing and then it's all happened. #387
@choice #388
* [0] "It'll work. I know it will." #389
  Koharu (neutral): You know it will. You thought a grub screw was an insect. #390
  Itsuki: I have faith. #391
  Koharu (neutral): Well, keep it away from the terminals. #392
* [-2] "Shall I do it for you?" #393
  I'd actually reached for it. She knocked my arm away with her elbow. #394
  Koharu (angry): If it goes wrong it's got to be me that did it! That's the whole point of me! #395
  Itsuki: I was trying to spare you. #396
  Koharu (angry): Then spare me from over there. #397
* [+5] "Last item. Reason for pulling it?" #398
  Koharu (surprised): That's not on the list. #399
  Itsuki: I've added it. Look at it, then say it back. #400
  She turned her head and looked at the map, properly, street by street. #401
  Koharu (neutral): So Mrs Oda can use her key. #402
  Itsuki: Reason present and correct. #403
  Koharu (smile): Huh. That's a good item. That should be on all of them. #404
@end
Koharu (neutral): Time? #405
Itsuki: Twenty-one thirty-nine and a half. #406
Koharu (neutral): Stand behind something. #407
@sfx power-up
@ambience pump
@music tub-race
@shake
The motor groaned. The gearbox took it up. Dust came down from every rafter in ruled lines. #408
Then the big pipe kicked, and gulped, and went cold, and on the far side of the sea wall something began to roar. #409
Koharu (surprised): That's water. #410
Itsuki: The gasket's dry! Look at it! It's bone dry! #411
Koharu (laugh): That's Net Lane! That's Net Lane going over the wall! Go on, get out! Go on, you great wet lump, go home! #412
She had me by both ears and was jumping up and down. I counted, afterwards, from the marks on the pressure chart. It ran for eight seconds. #413
@sfx power-down
@music off
@ambience off
@bg black
@hide all
The lamp went out. The motor ran down through every note there is. #414
Koharu: That's the fuse. That's fine. That's what it's for. Open the door, let's have some street light. #415
I opened the door. #416
Itsuki: Which way is the town, usually? #417
Koharu: What do you mean, which way? It's the big bright... #418
Koharu: Oh, no. #419

== milky-way
@date 17 July
@bg wall-walk starlight
@ambience sea
We went up the steps by Gate Nine on all fours. From the top you can see the whole of Okinose, and there wasn't any. #420
No high street, no harbour lamps. The Institute had gone. Even the red light on the siren tower was out. #421
Koharu (surprised): I've killed it. I've killed the whole island. There's people on the toilet. #422
Itsuki: What about the gates? #423
Koharu (neutral): They stay shut, they're dead weight. Clinic's got batteries. Nagi's freezer'll do six hours, I've seen to that. Right. Substation. Come on. #424
Itsuki: What do we do when we get there? #425
Koharu (angry): Reset the main breaker! #426
Koharu (neutral): Which you can't. It's thermal. It sulks till it's cooled down and then it goes back in by itself. Twenty minutes, about. #427
Koharu (neutral): So I'll strip the motor. No light. I'll get the torch. Torch is on charge. I'll... #428
She turned one way and then the other. I could hear her gloves opening and shutting. #429
Koharu (sad): There's nothing to do. #430
Itsuki: No. #431
Koharu (sad): There's always something to do. Give me your watch. #432
Itsuki: You've done my watch. #433
@sfx clank
She took a step backward, met the edge of the parapet with her calves, and went down on it with a clank of pockets. #434
It was an accident. I expected her to bounce. But it had tipped her head back, and she stayed like that, with her mouth a little open. #435
Koharu (surprised): Mainland. What's that? Is that smoke? Have I set fire to something? #436
@music nineteen-minutes
@cg milky-way #437
It went from one side of the sea to the other, straight over the top of us. It had clots in it, and rifts, and a grain like planed wood. #438
Itsuki: That's the Milky Way. #439
Koharu: Get off. #440
Itsuki: You must have seen it. You live on an island. #441
Koharu: There's floodlights on the wall. And I'm generally looking at something. #442
I lowered myself on to the stone a toolbox's width away, very slowly, so as not to remind her that she was sitting. #443
Koharu: Is it always on? #444
Itsuki: All the time. #445
Koharu: Who looks after it? #446
Itsuki: Nobody. It just goes round. #447
Koharu: It must be in a shocking state. #448
@if a1_wish_sit
  I had wished to see her sit down, and it had taken them ten days. I found the weaver and the cowherd, one on each bank, and gave them a small nod. #449
@else
  I'd known her for seventeen days, and it was the first time I had seen her with a lap. #450
@end
Below us the Low Quarter had caught the whole thing and was holding it perfectly still. The telephone poles stood up to their necks in stars. #451
Koharu: That's the river, then. From the Star Festival. That the weaver can't get across. #452
Itsuki: That's her, the bright one. He's over there. #453
Koharu: Oh. That is quite far. I thought it'd be more of a ditch. #454
Koharu: I take it back about the rope. #455
Itsuki: They were split up for neglecting their work, you know. They liked each other so much that the cows got out. #579
Koharu: Well, there you are. That's what comes of it. #580
Itsuki: I think you're meant to be on their side. #581
Koharu: I am on their side. I'm just saying somebody had to go and get those cows. There's always some poor star at the back, with a torch. #582
Itsuki: Which one? #583
Koharu: That little dim one. Look at her, she's worn out. #584
All over the dark town, doors were opening. You could hear people come out grumbling, and then hear them stop. #456
Koharu: My legs feel peculiar. They're sort of fizzing. #457
Itsuki: That's rest. #458
Koharu: I don't like it. #459
But she didn't get up. A minute went by, and another. Twice she took a breath to say something, and the third time she used it. #460
Koharu: If I stop, I can hear it. That's all it is. It's not that I'm hard-working. #461
Itsuki: Hear what? #462
Koharu: The flood. It came down Net Lane about as fast as you'd walk. You'd think it would roar. It was more like furniture being moved. #463
Itsuki: You saw it? I thought everyone was up on the embankment. #464
Koharu: I had a good view. #465
@choice #466
* [+5] "Can you hear it now?" #467
  She listened, thoroughly, with her head on one side. #468
  Koharu: A bit. Further off. There's you breathing through your nose on top of it. #469
  Itsuki: I can stop. #470
  Koharu: No, leave it running. #471
* [0] "That one's Scorpius. It's meant to be a scorpion." #472
  Koharu: It's a crane hook. #473
  Itsuki: And that's the Swan. #474
  Koharu: Wheel brace. Who named these? Had they never seen anything? #475
  She sounded grateful and let down, in about equal parts. #476
* [-2] "A view from where? Where were you that night?" #477
  Koharu: Out. #478
  Itsuki: At eleven years old? In a typhoon? #479
  Koharu: It's on the plaque, Mainland. Everything anybody needs is on the plaque. #480
  The gap between us was still one toolbox, but it was a bigger toolbox. #481
@end
Something scratched a line across the sky and was gone. #482
Koharu: Bit's come off. #483
Itsuki: They do that. #484
Koharu: And nobody goes after it. #485
Itsuki: No. #486
Koharu: And it's all still up there. All that, with bits coming off, and nobody's even sorry. #487
Her shoulder had arrived against mine. I think it was only that she had no practice at sitting, and didn't know you're supposed to do it by yourself. #488
I held still. I held with my skeleton. It's the best piece of clamping I have ever done, and there was no light to see it by. #489
I had stopped looking at the sky some time before. There was just enough of it to make out her nose by, and one wet eyelash. #592
Three thousand people were sitting in the dark, and I hoped with all my heart that nobody would fix it. #593
Koharu: How long's it been? #490
Itsuki: Seventeen minutes. #491
Koharu: It might be longer than twenty. It's a warm night. It might be twenty-five. #492
Itsuki: It might. #493
@sfx power-up
@flash
@cg off
@bg wall-walk night
@music off
It was nineteen. The floodlights banged on all round the Ring, one after another, and the sky went back to being a lid. #494
From the town came a long, disappointed "oh". #495
Koharu (blush): That was a fall. Earlier. I fell on that wall and I was winded. #496
Itsuki: The wall fell. You went with it. #497
Koharu (neutral): Put that in your list. #498

== the-fuse
@date 17 July
@bg pump-house night
@music the-quiet
@ambience crickets
We went back to view the body. She threw the switch open, felt the motor, and pulled out the fuse to show me what a blown one looked like. #499
Koharu (surprised): Huh. #500
The little wire ran from one end to the other, bright and unbroken. #501
Itsuki: You said that would go before anything else did. #502
Koharu (neutral): Must be a dud. Stuck on. #503
@near blackout
Itsuki: Can a fuse stick? I mean, can one pump put out a whole town, and not even blow its own fuse? #504
Koharu (angry): I pulled a switch and the lights went out. What do you want, a signed photo? #505
Itsuki: They went out eight seconds later. #506
Koharu (angry): It's a long cable! #507
Koharu (sad): It was me, Mainland. It generally is. It saves a lot of time if you start from there. #508
She dropped the fuse in my shirt pocket, and we locked up the wasps and wheeled the bicycles back along the rails. #509
@bg high-street night
The high street was full of people in pyjamas, telling each other that it had been dark. #510
A man from the co-op was going about with a notebook, asking who'd had what on. #511
Sayo Tokiwa was standing by the drinks machine with one hand flat against it. Her coat was buttoned up wrong. It hadn't rained, but her hair was wet through. #512
Koharu (neutral): Tokiwa. You look like something I'd find in a strainer. #513
Sayo (sad): I was washing my hair when the lights failed. #514
Koharu (sad): Oh. Did you slip? Did you bang anything? #515
Sayo (neutral): Nothing of consequence. They are saying that it was an overload. They will want to know whose. #516
Koharu (neutral): They can stop wanting. I'm going round first thing. I was running a welder off the tram box. #517
Sayo (surprised): You were? At twenty-one forty? #518
Koharu (neutral): On the dot. Big welder. #519
Sayo (sad): Isobe, a welder draws... #520
Koharu (angry): Draws what? #521
Sayo (neutral): A good deal, I expect. It is not my field. #522
@farside blackout sayo
  @show sayo sad
  It was exactly her field. The largest welder on the island drew nine kilowatts. On any other night the town could have carried five of them. #523
  The Sounder, taken to the bottom by a keel with no diver, had been drawing three hundred. She had left the island enough for a kettle, and told nobody. #524
  She had come up by herself, in the dark, by a method she could not reconstruct, and had been sick in the pool filter. Then she had set out to confess. #525
  She had the sentence ready. It had got her as far as the drinks machine. #526
  But if she said it they would take away her key to the hall, and she had been so close. There had been a voice down there, going down at the ends. #527
  And here was Isobe, holding out both wrists, as though she had been standing at this corner for years in case a crime should come by. #528
  That was what Sayo could not get past. Isobe, who checked everything, had been told that there was a fault and had assumed it was herself. #529
  Sayo knew of only one other person who reasoned like that. #530
  @show sayo neutral
  It occurred to her that they might have had a great deal to say to each other. #531
  She let the moment go by, and timed it. Four seconds. It would go on Isobe's page, which was two-thirds full already. #532
@end
She was trying to put a coin in the machine. It kept ticking against the edge of the slot. #533
Koharu had already turned away and was glaring up the street at the co-op, as if she might get it over with tonight. #534
Koharu (neutral): You're not in this, by the way. You were in bed. You've never seen a welder. #535
@choice #536
* [0] "What will they do to you?" #537
  Koharu (neutral): Council'll have a meeting. Then they'll ask Mrs Oda, they always do. She did the man who stole the postbox. #538
  Itsuki: What did he get? #539
  Koharu (sad): He doesn't talk about it. He's very clean. #540
* [+5] "I suppose I'm forced to do half." #541
  Koharu (surprised): I just said you're not in it. #542
  Itsuki: It's out of my hands. There's a radiogram. #543
  She felt her top pocket, slowly. #544
  Koharu (smile): So there is. You poor devil. #545
* [-2] "I'll say it was me. They'd forgive me anything." #546
  Koharu (angry): They would, too. They'd give you a squid. #547
  Itsuki: So it makes sense. #548
  Koharu (angry): It's MINE. I did it and I'm having it. Get your own. #549
* [+5 far blackout] Put Sayo's coin in for her. Press the hot milk. #551
  The can dropped. I wrapped her fingers round it, because they didn't seem to be taking instructions. #552
  Itsuki: Whatever it was, I'm glad you got out of the bath. #553
  Sayo (tearful): That is... Thank you. It was deeper than I had allowed for. #554
  Koharu (neutral): And your buttons are out by one. Stand still. Honestly, the pair of you. #555
  She did them up again from the bottom. Sayo looked straight ahead throughout, and her chin was not quite steady. #556
@end
@hide sayo
@music hold-this
We walked up toward the prefabs. At the corner she stopped and stood on one pedal. #557
Koharu (neutral): It wants a soft starter, that's all. Bring it in gently. I can make one out of a dustbin and some brine. #558
Itsuki: You're going to run it again? #559
Koharu (smile): Eight seconds, Mainland. I did the sum on the way down the steps. That's four hundred litres. #560
Koharu (laugh): There's two baths less of it than there was this morning! #561
@hide koharu
She rode off to get a good night's worry in before the trial. I heard her go all the way up Row A, and it was a moment before I worked out what was different. #562
The saddle was squeaking. It had never been sat on before. #563

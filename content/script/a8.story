@ids 546
@title Dry Land #1
@recap The Low Quarter came dry, the crossing hut gave up Tatsuo's last slate, and Itsuki collected twenty-nine of his thirty minutes. Now a typhoon is coming, and its surge needs somewhere to go. #2

== resident
@date 24 August
@bg pump-house day
@music spoon-thief
@ambience pump
@sfx ferry-horn
The nine o'clock boat went at nine. I heard it from the embankment, where I was being issued with a rake. #3
Misaki: You're on Five with Mrs Sato, dear, and then you're mud until four. Elevenses is when Mr Tamura starts crying. #4
I had done about a barrowload when a whistle blew, so hard that the pea stuck. #5
Koharu (angry): Manabe. Ask that man what he's doing on my site. #6
Daigo (surprised): She says what are you doing on her site. #7
Itsuki: Tell her I'm on the rota. #8
Koharu (angry): Tell him the rota's for residents. #9
Itsuki: Sixteen, Net Lane. #10
Daigo (neutral): He's saying sixteen, Net... oh, that's a lovely return. That's right on the line. #11
I saw it go home. She'd had a blank on that map for four years, and a part of her was itching to go and fill it in. #12
Koharu (angry): Tell him he's been taken out of service. #13
Itsuki: Tell her I'm not in service. I'm a member of the public. I'm worried about my carpets. #14
Daigo (sad): Could I just say, you're both standing quite near. #15
Koharu (neutral): Manabe, hold this. #16
Daigo (laugh): Holding it! #17
Koharu (angry): No, like you... #18
Koharu (sad): Just hold it. #19
@hide daigo
@hide koharu
@music okinose-morning
That was how it went for three days. I raked, and shovelled, and was called "Sixteen". She ran seven pumps with a new Clamp who gave a running commentary. #20
She had knocked once, and I stayed stopped. I had written out an invoice for what she owed me, and I kept it in my sock, waiting for the right day. #21
Everybody knew by now that I'd been told who I was, and it had taken a great strain off them. I couldn't put down my shovel without being handed a memory. #22
Nagi: You used to sit in my ice! All morning! You said you were a tuna! I sold you twice! #23
Postmistress: You wrote to the Emperor about bedtime. I've still got it. I didn't think it was fit to send. #24
Tamura: You brought me a beetle when my wife died. In a matchbox. You said it wasn't instead. Oh, dear. I've still got it. #25
They would tell me, and then stand there, with their shovels, watching my face to see it go in. I learned to say "Did I?" in a number of ways. #529
Nagi: He doesn't remember. Look at him. He's being polite! He was never polite! #530
Itsuki: I'm sorry, Mrs Nagi. I do like hearing it. #531
Nagi: Well, I'll tell it you again tomorrow, then! And you'll remember that! #532
She did, and I do. I've now been a tuna so often that I could swear to the cold coming through my shorts. #26
On Tuesday I was sent to shovel out number sixteen. The lock had gone, but there was a row of coat pegs in the hall, and one had been put very low. #27
My father can't put up a shelf. He had used nine screws. I cleaned them one at a time, and it took me until the whistle. #28
@bg pump-house night
@music nineteen-minutes
But Tuesday night was my night. Nobody had said anything about that, one way or the other, and at ten I found that I'd walked to the shed. #29
She was inside, on her own, feeling the bearing. She had gone back to not sleeping. #30
There was a gap on the wall where the notes about "wub" had been painted out. #31
I stayed on the public side of the door. #32
Koharu (neutral): Manabe's gone to bed. There's nobody to tell you to clear off. #33
Itsuki: That's awkward. #34
Koharu (sad): He shines it on my hands. #35
Itsuki: He'll learn. #36
Koharu (sad): I don't want him to learn. #37
She picked up a spanner, a seventeen, and did something to the gland. Then she reached out sideways, at about pocket height, and let go. #38
@sfx clank
We both looked at it, lying on the bricks. #39
Koharu (tearful): That's five today. #40
@choice #41
* [0] Pick it up and hand it to her. #42
  Koharu (neutral): Ta. #43
  She took it by the far end, so that there was a whole spanner between us. #44
  Koharu (sad): Members of the public aren't meant to handle the tools. #45
* [+5] Stay outside. "Her belt's slack, by the way." #46
  Koharu (angry): It is not. #47
  She listened. She went and pressed it with her thumb, and it went in to the second joint. #48
  Koharu (sad): You got that from the door? #49
  Itsuki: From the signal. I'm only reporting it, as a neighbour. #50
  Koharu (sad): You're really going to stop out there. Because I said. #51
  Itsuki: Until you say something else. #52
  She did the belt with her back to me. It took her a lot longer than eight minutes, and she didn't shut the door. #53
* [-2] Go in. "You see? You need me." #54
  Koharu (angry): I KNOW I do! I needed the stilts! Look how that came out! #55
  Koharu (sad): That's not an argument, that's the fault. Get back over the step. #56
@end
Koharu (neutral): It'll be Thursday. About noon. I'm telling all the residents. #57
Itsuki: I'll try to look in. #58

== the-plank
@date 26 August
@bg wall-walk noon
@music ferry-weather
@ambience sea
On Wednesday the foreman came down to the mud, pointed at me, and walked away. It turned out that Gate Twelve was still short of a painter. #59
So I got my plank after all. It was on the dry side, in the shade, and there was a flask. #60
I put grey paint on grey paint for three hours, and nobody shouted at me. #61
It was horrible. #62
At noon the ropes creaked, and my end went up. She had let herself down beside me with her lunch. #63
Foreman: Like it? #64
Itsuki: It's very restful. That hinge is dry, by the way. And somebody's put the wrong washers on this whole bracket. #65
Foreman: Sato. #66
She ate a boiled egg, looking at the bracket. Then she took a piece of paper out of her hat. It had been folded in four, and then screwed up, and then ironed. #67
Itsuki: That's my apprenticeship form. Where did you get that? #68
Foreman: Bin. #69
Itsuki: I never finished the middle. #70
@sfx paper
Koharu had. My primary school was there, with dates, and under Childhood Illnesses it said MUMPS, MUSHROOM, DROWNED. #71
Hobbies as a Child went on down the margin and over the page. #72
At the bottom was a box for the Supervising Fitter's Remarks. It said LISTENS. NOT TO BE LET NEAR ME. #73
BEST I HAVE HAD. It had all been crossed out, with a ruler, so that you could still read it. #74
Itsuki: When did she do this? #75
Foreman: Clinic. #76
Itsuki: She's thrown it away, though. #77
Foreman: Needs my signature. Not hers. #78
She had a pen out. I looked at it for a while. Five years, and a hat, and I could have it that minute, over her head, with a lovely reason. #79
Itsuki: Could you keep it in your hat for a bit? I'd like her to hand it in herself. #80
Foreman: Might not. #81
Itsuki: No. #82
The foreman put the pen away, and the form, and peeled a second egg. She seemed to be working up to something. I could feel it through the plank. #83
Foreman: I was at Six, that night. We all were. Hatori asked could he have the crew off Nine, and I said yes. I said Nine would look after itself. #84
I had not known that she owned so many words. I kept very still. #85
Foreman: Four years on, she comes for a job. Fifteen. Wants Nine. I thought, I know what that is, I've got it myself. I thought work would wear it off her. #86
Foreman: It only put an edge on it. #87
Itsuki: Did it wear off you? #88
Foreman: Got ferrets. #89
Itsuki: Do they help? #90
Foreman: They bite. You know where you are. #91
She brushed the shell off her knees, and it went twinkling down into somebody's garden. #92
Itsuki: I've been thinking along those lines myself. I've got something in my sock. #93
She looked at the sock, and at me. I don't know how much she could tell from the outline. #94
Foreman: Amagai. #95
I had never had one of my own before. As far as I could make out it meant that I was to mind how I went, and that I had missed a bit. #96

== the-last-puddle
@date 27 August
@bg dry-quarter noon
@music okinose-morning
@ambience cicadas
By Thursday morning the whole of the sea in the Low Quarter had been driven into one kitchen. #97
The Isobes' floor is a step below the street. We stood round the door and looked at him. He took up most of it, with his back out of the water, under the table. #98
Isobe: He's kept it very nice. #99
Nagi: Ninety kilos if he's a gram! I could feed the school for a term! #100
Koharu (angry): You'll not lay a finger on him. He's had seven years' quiet enjoyment and he's getting proper notice. Fetch the tub. #101
It took both Nagi brothers, the priest and me. He didn't struggle. #102
He went up Net Lane in the lost property, shoulder high, looking from side to side at the state of things. #103
@sfx splash
We let him down the outside of the wall on the gantry chain. #104
He hung in the clear water for a moment, and then sank slowly out of sight, without a word, as ever. #105
Koharu (sad): I'll miss him. It's nice to have somebody who thinks you're behind. #106
@ambience pump
They had shut down the others, one by one, from Seven to Two. Pump One was left to finish, with a hose in the drain by the crossing. #107
At eight minutes to twelve she gurgled, and sucked air. #108
Koharu walked up the steps by herself, and went into the shed, and shut the valve first. #109
@sfx power-down
@ambience off
@music off
I had forgotten that there was anything underneath that sound. You could hear the mud ticking as it dried. #110
@ambience cicadas
@music low-quarter
There were the streets. #111
They were all one colour, and every house had a line ruled round it for each night that she'd been there. #112
Four hundred people were standing at the top of School Steps, in their boots, and every family had brought its key. #113
She came out wiping her gloves. She looked round for something to stand on, and it was a fish crate. #114
Koharu (neutral): Right. It's not swept. I did want it swept. Watch out for wells, and don't switch anything on. #115
Koharu (sad): Before you go down. There's something I've got to tell you, and you're to hear it first, because you might not want it off me after. #116
Koharu (sad): It's about the gate. It didn't f— #117
@sfx tram-bell
Isobe: Sorry! Sorry, all. Leaned on it. #118
Koharu (angry): It didn't fail. That night, I was up in the— #119
Nagi: THREE CHEERS FOR THE PUMP! #120
Crowd: Hooray! Hooray! Hooray! #121
Koharu (angry): Will you LISTEN? I'm trying to say that it was— #122
Hirano: Is it now that we sing? #123
It appeared that it was. It was the school song, which has six verses, about diligence. I have never heard it, or anything else, sung so loudly. #124
She went right through to the end. I'll give her that. I was near the front, and I saw her say "forty turns", and hold up her hands. #125
They beamed at her, and sang. Mrs Oda, who had no voice at all, was beating time with a door key, and staring at a point just over her head. #126
@echo crates oda
  @show oda sad
  Misaki had warned them a fortnight ago, and they'd had it out in the women's side. Some were for letting the child get it off her chest. #127
  But then they'd have had to answer, and there was only the one answer, and it began, "We know." #128
  And she'd have gone back over seven years of taps, and seen them knowing. #129
  It may have been the wrong decision. Fumi had been a party to several. She drew a breath from the soles of her feet, and went into verse five. #130
@end
On the last note they turned round and poured down the steps, before she could draw breath. #131
@music september
Every door in the quarter had burst or rotted years ago. Most were lying in the hall. #132
It made no difference: all down Cockle Lane, people were bending over and unlocking them. #133
Mrs Oda's had stayed up. She turned the key, and tried the handle twice, and went in, and we heard her say, "Well, it's no damper." #134
Koharu was still on the crate. #135
Koharu (surprised): Did they get that? #136
Itsuki: It's hard to say. #137
Koharu (angry): Who sings the SIXTH verse? Nobody knows the sixth verse! #138
Itsuki: You did say it. #139
Koharu (sad): Seven years I've been working up to that, and I don't know if I've done it. #140
She'd forgotten to go through Daigo. She remembered, and looked round for him, but he was carrying a grandmother. #141
Koharu (neutral): That was a general remark. #142

== plums
@date 27 August
@bg dry-quarter sunset
@music nineteen-minutes
@ambience cicadas
By evening there was smoke coming out of about thirty chimneys, and in some cases out of the walls. Nobody could be got to go home, since they were there. #143
I'd been digging out my own yard, for the look of the thing. Next door had been in it before me. #144
There was a neat square hole by the wash-house, where something had been removed. #145
Next to the hole was the skeleton of a very small bicycle, with the cables crossed. There was a clean ring on the handlebar, where the bell had been. #146
@sfx knock
Hirano: Sixteen! Are you any good at pushing? #147
So I wheeled him down to the bottom of Cockle Lane, and in at his gate, and tipped him out on to the back step. #148
She was there already, behind the water butt, pretending to look at a pipe. #149
The plum tree was quite white. It had barnacles to the tips of its twigs, and a length of blue rope in it. #150
Hirano: Ah. #151
He looked at it for about as long as it takes to read a letter. #152
Hirano: Dead as mutton. #153
Koharu (sad): Yes. #154
Hirano: I thought it would be. Do you know, that's a great weight off. I've been worrying about it every time we had a frost. #155
Hirano: And look, it still does the shade. It's a bit thin, but it's in the right place. Come out from there, girl, I can hear you blaming yourself. #156
He had brought the jar of his wife's plums in his dressing gown. There were three left in it. #157
Hirano: One each. #158
Koharu (surprised): Those are for her birthday. That's three years' worth! #159
Hirano: I was only spinning them out till I got here. Come along. #160
Koharu (sad): I've just eaten. #161
Hirano: You've been saying that since you were twelve. It's not a present, if that's your trouble. Nobody could call it that. #162
She took it. We all three put them in together. #163
@shake
I've never been struck by lightning, but I expect it's more gradual. My ears met at the back. #164
Through the tears I could see Koharu going round in a small circle, bent double. #165
Hirano: Oh, that's her. Oh, that's her to the life. The dreadful woman. #166
He sat there with his face screwed up and the water running down it, perfectly happy. #167
After a while we saw that we weren't wanted, and felt our way out. #168
@music low-quarter
We stood in the lane, spitting. It's hard to keep up a separation under those conditions. #169
Koharu (neutral): Well, that's that. That's what it was all for. That was the very picture. #170
Itsuki: Then you're square with him. Does his washer go across to the other jar? #171
Koharu (sad): I went up at three and got the jar down. I had his in my hand. I had them all out, I thought it'd be like tipping out a bucket. #172
Koharu (sad): And I thought, well, but he's had seven years in a tin. And the tree's dead. And it's not swept. #173
Itsuki: So that's none. #174
Koharu (sad): I've done it. I did the impossible thing, it's there, I'm stood on it. And I feel exactly the same. There isn't an amount, is there? #175
Koharu (tearful): I could do it all over again and it still wouldn't be paid. #176
Along the lane her mother had come to the blue door, and was calling that it was on the table. #177
The real table. They'd carried the four stools down, and the cushion. #178
Koharu (neutral): I'll have mine out here. #179
@choice #180
* [-2] "Throw the jar in the sea." #181
  Koharu (angry): Then I'd owe them all, and have lost the list. #182
  Itsuki: You'd be free. #183
  Koharu (sad): I'd be a person who threw it in the sea. You don't get out of a debt by being bored of it. #184
* [0] "Give it time. It's only been an afternoon." #185
  Koharu (neutral): That's what they say about glue. #186
  Itsuki: It's true of glue. #187
  Koharu (sad): Only if the two bits are touching. #188
* [+5] "The debtor doesn't set the price." #189
  Koharu (surprised): What? #190
  Itsuki: You wouldn't let a customer write his own bill. #191
  Koharu (angry): Well, who else is going to? I can't even get them to hear what it's for! #192
  Itsuki: It's very unbusinesslike. #193
  She gave me a sharp look. I was standing oddly, I suppose, because of the sock. #194
@end
Koharu (neutral): I'm doing the crossing hut tomorrow. Where Mr Urabe was. The mud'll bear by then. #195
Koharu (sad): It's got no window left. It'll be dark in there. #196
Itsuki: Daigo's got the lamp. #197
Koharu (sad): Yes. #198
Koharu (sad): He'd commentate. #199
Itsuki: I could be passing, about six. As a resident. #200
She nodded, at the pipe, and went to stand outside her own kitchen and be handed a bowl through the window. #201

== the-hut
@date 28 August
@bg dry-quarter noon
@music off
@ambience sea
The crossing is the lowest place on Okinose. All the streets run down to it, and from there the wall shuts out half the sky. #202
The hut was about the size of a telephone box, and made of concrete. We dug for two hours to get at the door. Neither of us hurried. #203
Koharu (neutral): They never found him. So people can say what they like, and what they like is that he was on his way out. They say he nearly made it. #204
Itsuki: But he rang the bell. #205
Koharu (neutral): There's two switches. One here, and one up on the embankment. Everyone's always sort of let on it was the top one, and he slipped. #206
Koharu (sad): If the key's in there, he rang it from here. And then he stood here, and I opened the gate on him. #207
The door had no scratches on it. It wasn't even shut: it had been hooked back, tidily, on its hook. #208
@bg black
@music the-quiet
@hide all
I put the lamp in over her shoulder. #209
A stool. A shelf, with a mug on it, upside down. An iron box on the wall, and standing out of the box, furred with green, turned to the right, a key. #210
Koharu: Well. That's that, then. #211
She didn't sound any different. She got out her oil can and gave the key a drop, and waited, and eased it back and drew it out. #212
Koharu: There's nothing for her. There's a mug. I can't take her a mug. #213
She had turned to go, and I ought to have turned with her. It's the whole of the job. #214
But I'd had a month of looking where she was going to look next, and I had got ahead. #215
Itsuki: Koharu. Up there. #216
It was on a nail, right under the roof, higher than anyone would hang a thing to use it. He must have stood on the stool, on that leg. #217
@bg dry-quarter noon
She carried it out into the light. It was a school slate in a wooden frame, with a loop of tarred string. #218
Koharu (sad): That's his duty slate. He had it round his neck. He used to chalk up the tides on it, and who'd been cheeky. #219
Koharu (sad): It'll be blank. Chalk wouldn't last five minutes. #220
Itsuki: He'd have known that. #221
She looked at me. Then she knelt down in the road, and poured her tea over it, and wiped it with her cuff, in one direction. #222
It hadn't been done with chalk. He had used a nail, and gone over every stroke twice. #223
@music lanterns
Koharu (surprised): It's ruled. He's ruled a line first. #224
Itsuki: What does it say? #225
Koharu (tearful): I can't. It keeps going wobbly. You. #226
I read it out, but I have never been able to remember it in my own voice. I'm told that his was slow, and rather high. #227
Tatsuo: 412 of 412 out. #228
Tatsuo: Ringing from here, my own idea. #229
@reveal slate
Tatsuo: Siren was correct. Well done, Noemi. #230
A long way up, on top of the wall, somebody was painting a railing. #231
Koharu (tearful): "My own idea." #232
Itsuki: It's ten minutes to the top switch, on a bad leg. He chose this one. He must have thought that I hadn't got ten minutes. #233
Koharu (tearful): He knew it was coming. He hooked the door back so it wouldn't get broken. #234
Koharu (tearful): He washed his MUG. #235
I was alive because an old man had decided not to climb a hill. He used to keep a barley sugar warm for me in his hat, and I couldn't remember his face. #236
I found that I had sat down on the rail. #237
Koharu (surprised): Why's he saying well done? It tripped by itself, the siren. It's in the findings. #514
Itsuki: So is the metal fatigue. I think Noemi pulled it. #515
Koharu (sad): Oh, the poor little beggar. That's what she's got under the coat. She thinks she sent him down here. #516
Koharu (sad): He's not put anything about me. #238
Itsuki: He has. It's the middle line. It was his own idea to stay. You didn't kill him, Koharu. #239
She read it again. I watched her get to it, and go past, and come back. #240
Koharu (tearful): That's not fair. He can't just take it. That's the biggest one I've got, I've had it since I was eleven, I've oiled it every day. #241
Itsuki: He's put it in writing. #242
Koharu (tearful): Interfering old man. Who asked him? With the water coming, and he's stood on a stool doing his paperwork, so two stupid little girls wouldn't... #243
She held it against her front, with her arms crossed over it, and rocked. #244
It was a good while before she had another look at it, and when she did it was with one eye shut, along the edge. #245
Koharu (neutral): Frame's gone at this corner. I could let in a new bit. I could rub some white into the letters, and put a glass on it, and a nice brass hook. #246
@choice #247
* [+5] "Is there anything wrong with it?" #248
  Koharu (angry): I've just told you, the frame's... #249
  She turned it over, and back. #250
  Koharu (sad): No. #251
  Koharu (sad): No, there isn't. It does exactly what it's for. #252
  She put the oil can away, and buttoned the pocket. I believe it was the first broken thing that she'd ever left alone. #253
* [-2] "Make it lovely for her. She deserves that." #254
  Koharu (neutral): I could have it like new by Monday. #255
  She had actually got a chisel under the frame. A flake of green paint came away, with half a thumbprint in it. #256
  Koharu (tearful): Oh, no. Oh, that was his. What did you let me for? #257
  We found the flake, and she licked it and stuck it back. #258
* [0] "You know best." #259
  Koharu (neutral): I don't, you know. I only know how. #260
  She thought about it all the way up School Steps, and in the end she just gave it a rinse. #261
@end
Itsuki: If he rang from here to save time, then somebody must have been waiting for the— #262
Koharu (angry): Don't. #263
Itsuki: It would fit. #264
Koharu (sad): Anything'll fit if you want it enough. I've seen a man get a piston in upside down. #265
Koharu (sad): He doesn't say, and I don't know, and it doesn't change what you were saying under that floor. #266
Koharu (neutral): He's let me off for him. He can't let me off for you. #267
Itsuki: No. I quite agree. #268
Koharu (surprised): Oh. #269
Koharu (neutral): Good. #270

== the-string
@date 28 August
@bg dry-quarter sunset
@music nineteen-minutes
@ambience crickets
That was the night when everybody slept in the quarter. It wasn't allowed, and the Director came down himself to say so, and was given a camp bed. #271
They'd run a flex from the tram wire, and there was one bulb to each street. Somebody had got five or six notes out of the Satos' piano. #272
I took a blanket up to the back bedroom of number sixteen. The window stuck. I lifted it and pushed. #273
@bg black
I had been lying there for an hour, listening to a hundred and thirty households turn over, when something rattled on the sill. #274
It was the tin can, from the old telephone between our windows. It had been scoured, and the string was new, and as I looked it went tight. #275
I put it to my ear. It smelled of peaches, very faintly, after all that time. #276
Koharu: This is a line test. It's not a conversation. #277
Itsuki: Understood. #278
Koharu: You have to say over. #279
Itsuki: Understood, over. #280
Koharu: I'm testing all the lines in the quarter. This is the only one. Over. #281
She was about two metres away, and I could hear her perfectly well with the other ear. But it came through the can smaller, and younger, with a buzz on it. #282
Koharu: I've got it under my pillow. The slate. I keep getting it out to see if it still says it. Over. #283
Itsuki: Does it? Over. #284
Koharu: So far. #285
Koharu: I didn't oil the hinge tonight. I got as far as the steps, and I thought, he'd only tell me it was his own idea. #286
Koharu: I didn't know what to do with myself. I had a bath. Over. #287
Itsuki: How was it? Over. #288
Koharu: Lovely ceiling. #289
The piano had found a tune, and was going after it in the dark, falling over things. #290
Koharu: I need some words to test it with. Any would do. I could do you one of yours, if you like, since they're lying about. Over. #291
Itsuki: If it would help the line. #292
Koharu: You're six. Your dad's boat's late, and there's a gale, and Mrs Oda's told you it's fine in that voice. So you ring me up. #293
Koharu: And I say, what do you want, I'm asleep. And you say, nothing, just keep it tight. So I tied it to my toe. #294
Koharu: And he got in at five, and you never told me, you just went to sleep. I had my leg in the air till breakfast. Over. #295
Itsuki: I'm sorry about the leg. Over. #296
Koharu: That's all right. I wasn't using it. #297
Koharu: That's how it went, mostly. You'd get stuck in something, and I'd come and get you out, and call you names. #298
Koharu: I can't find one where I didn't. That's what I can't make out. #299
Koharu: All those years of coming when you shouted. And then the one time it mattered. #300
Itsuki: Can I do you one? It's only from July. Over. #523
Koharu: I was there for July. #524
Itsuki: You haven't had it from this side. You're upside down, with a skylight behind you. I say stop, and you stop. #525
Itsuki: I'd been frightened of water for seven years, and nobody had ever asked me what it was like. That's all. It's one of my best. Over. #526
The can buzzed for a bit with somebody breathing. #527
Koharu: I miss you. It's stupid, you're two metres off. That's not a conversation, it's just some words for the test. #528
The string hummed. She hadn't said over, so I didn't. #301
Koharu: Line's satisfactory. You can put it down now. #302
Itsuki: Are you putting yours down? Over. #303
Koharu: In a minute. #304
I woke at five, with a ring round my ear. It was still tight. Across the way, sticking up above the sill, there was a foot. #305

== the-towel
@date 29 August
@bg wall-walk sunset
@music slack-water
@ambience sea
She spent Saturday morning on the embankment, putting the top bell switch in order and running a new line to the mast. #306
There was no need for it. She did away with the lock, and fitted a big button that anybody could press. She hung his key on the post beside it. #307
She spent the afternoon borrowing a towel to wrap the slate in. #308
At dusk I happened to be residing at the foot of the tower path when she came along with it under her arm. #309
It was a good thick one, marked PROPERTY OF ODA BATHS. #310
Koharu (neutral): I'm going to give it her, and then I'm going to say it was me on Fridays, and then the crank. In that order. Or the other way round. #311
Itsuki: I'd give it to her first. #312
Koharu (sad): I taught her to ride a bike. She did it with her eyes shut. She won't know that, she'll just see me stood there. #313
Koharu (neutral): If I'm not down in an hour, I've been thrown off. #314
@hide koharu
There are eighty-eight stairs. I heard her take them at a run, and then, for the last twenty, not. #315
@sfx knock
@music off
The sun went into a long, hard-edged bank of cloud that I hadn't noticed before, very low down in the south. #316
The sea had an oily look, and was breathing slowly. #317
The lamp came on in the clean window. There were two shapes in it, a metre apart. #318
Then there was only one, rather wide, and yellow on one side. #319
@music september
It was quite dark when she came down. She had a wet patch on her shoulder the size of a dinner plate, and no towel. #320
Koharu (neutral): She read it, and she said, "He's put my whole name. He only ever put N." Then her legs went. #321
Itsuki: Did you tell her about the bell? #322
Koharu (sad): I got as far as "Fridays". She'd got hold of me by then, and it didn't seem to be about me. It's a funny feeling. It'll have to be another day. #323
Koharu (neutral): She still smells the same. Toast and cupboards. #324
She blew her nose, and stood looking along the wall toward Nine. #325
Koharu (neutral): So that's her seen to, and him, and the quarter's dry. I'm running out. There's only you left, and you go tomorrow. #326
Itsuki: That reminds me. #327
I sat down on the step, and took off my shoe. #328
Koharu (surprised): What are you doing? If that's a ring, I'll scream. #329
@sfx paper
@music hold-this
It had been in there for six days, and was no longer crisp. She took it by one corner and held it under the tower lamp. #330
Koharu (neutral): "Oda Baths. Towels extra." #331
Itsuki: Underneath. #332
Koharu (neutral): "To K. Isobe, from I. Amagai. To being kept waiting, thirty-first of August." #333
Koharu (surprised): "Thirty minutes." #334
Itsuki: It's seven years overdue, but I've waived the interest. #335
Koharu (angry): Is this a joke? #336
Itsuki: No. I thought about letting you off, and I found that I didn't want to. I'm quite angry, as it turns out. You owe me half an hour, and I've come to collect. #337
She had gone very still. The paper was buzzing slightly. #338
Koharu (sad): It's got an amount on it. #339
Itsuki: And a total. And there's a place at the bottom where I sign when it's paid, and after that you can't pay any more. It's illegal. #340
Koharu (sad): Half an hour of what? #341
Itsuki: Sitting still. #342
Koharu (sad): Where? #343
Itsuki: Where I did. In the pit. #344

== thirty-minutes
@date 29 August
@bg valve-pit lamp
@music off
@ambience hum
@sfx clank
It's fourteen rungs. I went first, because if I had gone second I wouldn't have gone. #345
It was about as big as a lift. There was an iron door in the seaward side, newer than the rest, and a great rack of teeth going up the other. #346
The pipe came down in one corner. #347
A hand's length below the ceiling, a brown line went all the way round. #348
My legs knew it at once. They wanted to be up that ladder so badly that I had to hold on to my trousers. #349
Koharu (sad): You don't have to. We could do it upstairs. It'd still count. #350
Itsuki: Shut the hatch, please. #351
@sfx door
She shut it, and came down, and stood with her back against the rack. Above her head was a steel catch as long as my arm, with a plate bolted across it. #352
Itsuki: What's that? #353
Koharu (neutral): Pawl. Stops the sluice going up. I put that plate on, my first week. Four nuts, and I hung off the spanner. So nobody could ever turn it again. #354
Itsuki: Nobody. #355
Koharu (sad): Me. #356
Itsuki: Sit down. It's nine o'clock. You're not to mend anything. #357
We sat on the floor, with our feet against opposite walls. I put my watch on my knee, with its good strong pin. #358
@sfx watch-tick
The first five minutes were the worst for me, and I don't remember them. I believe I looked at a rivet. #359
The second five were the worst for her. There was a gland weeping, just by her ear, one drop every few seconds. #360
I saw her find it, and I saw the sweat come out on her lip. #361
Koharu (sad): Can I talk? #362
Itsuki: I expect I did. #363
Koharu (sad): It's ten past. It'd be about up to your chest. You'd have gone up the ladder by now. #364
Itsuki: Which rung? #365
Koharu (sad): You'd have kept moving up. You'd finish on the twelfth, with your head on one side. The paint's worn there. I've never let them do it, I didn't know why. #366
I looked at the twelfth rung. It was such a small place for anybody to have been. #367
@music the-quiet
Itsuki: I'm going to be angry now. It shouldn't take long. #368
Koharu (sad): Go on. #369
Itsuki: I've never been to a swimming party. I told people I had a verruca, for six years. I can't have a blanket over my face. I can't go in a lift. #370
Itsuki: My father looks at me as if I were a full glass that he's carrying across a room. I thought that was because I was a disappointment. #371
Itsuki: I thought I was a person that nothing had happened to, who'd turned out like this anyway. I thought it was just poor quality. #372
Itsuki: And it was half an hour. And you were there, with your hand on it, and you could have stopped it, and I don't know why you didn't. #373
Koharu (tearful): No. #374
Itsuki: I must have been so frightened. #375
Koharu (tearful): Yes. #376
Itsuki: I was only twenty-eight kilos. #377
It came out in a sort of bark. I hadn't known that it would be that that did it. #378
She didn't come over, or look away. Her hands had started hunting about on the floor on each side of her, and there was nothing there. She'd swept it too well. #379
They tried her bootlaces, and her buckles. They went all through her pockets. Then they came out and lay down in her lap. #380
Nineteen minutes, said the watch. That was when the air had run out. #381
@music off
Koharu (tearful): I'm sorry. #382
It was a tiny, rusty thing, with an old-fashioned thread. I don't suppose it had been out since she was ten. #383
Koharu (tearful): I'm sorry, Itsuki. I can't do anything about it. I'm sorry. #384
She had never used my name before, either. #385
There were still eleven minutes to go, and those had been the quiet ones. #386
@choice #387
* [0] "It's all right. It's all right now." #388
  Koharu (tearful): It's not. You've just been telling me. #389
  Itsuki: No. It's what one says. #390
  Koharu (sad): I know. I've just found out what it's for, that stuff. Say it again, I don't mind. #391
* [+5] "Received. Now tell me what it was like up there." #392
  Koharu (surprised): This is yours. It's not my turn. #393
  Itsuki: I'd gone by now. You did these eleven on your own. #394
  Koharu (tearful): I haven't got them. I've only got that it was ever so quiet, and I thought it always would be. #395
  Koharu (tearful): And it has been. It's been about ten to twelve ever since. #396
  I moved my foot along until it was against hers, and knocked twice. #397
* [-2] "I'm sure you had a good reason." #398
  Koharu (angry): Don't you DARE. Not now. If you only forgive me because it might've been all right, I've got to go on wondering if it was. #399
  Itsuki: Then suppose it wasn't. #400
  Koharu (sad): Suppose it properly. #401
@end
@music lanterns
We sat. The gland dripped, and after a time I noticed that she'd stopped flinching at it. #402
I went through it the worst way. She had frozen, or she had done a sum. I'd screamed for her and she had stood there. I gave it every chance. #403
It was a real thing, and it had really been done to me. And I looked across at who had done it, with her nose running, and I forgave her. #404
Itsuki: I don't know what was in those thirty minutes, and I forgive them anyway. I'd like that on the receipt. Contents unknown. #405
Koharu (sad): You can't sign for something you've not inspected. #406
Itsuki: I've inspected the sender. #407
@echo wait koharu
  @show koharu tearful
  There was a thing her mouth wanted to say. It had been there since the hatch shut, ready made, like a step her foot remembered in a house that she'd forgotten. #408
  It made no sense, so she didn't. It was: "Can I now?" #409
  And it was daft, but when he got out the ballpoint, something in her forearms that had been pulling against itself for seven years seemed to hear that it could. #410
@end
Itsuki: That's twenty-nine. Up you get. #411
Koharu (surprised): There's a minute to go! #412
Itsuki: I'm keeping that. I may want it for something. #413
Koharu (angry): You can't leave it at twenty-NINE! It'll drive me up the wall! #414
Itsuki: I know. You'll have to stay where I can find you. #415
@sfx paper
I signed for twenty-nine, and gave her the top copy. She read every word, including "towels extra". #416
Koharu (tearful): It's gone down. It was thirty and now it's one. #417
Koharu (tearful): I didn't know they could go DOWN. #418
@bg crank-room night
@music september
@ambience crickets
She let me go up first. When she came out she went straight to the ledge, and stood on the box, and I heard a lid, and a rummage, and another lid. #419
@sfx spoon
One washer makes a lot of noise in an empty jar. It was mine. #420
Koharu (neutral): That's on account. I'll have it back if you muck me about over that minute. #421
Then she took the nineteen down off its outline, and gave the nut on the wall a quarter turn. #422
@if a7_cut_cord
  The cord was still hanging from my buttonhole. I'd caught it in most of the doors on the island. #423
  She spliced it on again, standing very close, breathing through her mouth. #424
@elif a7_gave_shirt
  It brought my shirt with it. She hadn't cut the cord, either. The shirt had been washed and ironed, and hung up behind the bench, and had all new buttons. #425
@else
  She held it out sideways without looking, and let go. It didn't drop. #426
@end
Koharu (blush): You're still not diving. And it's still not in stock. #427
Koharu (blush): It's on order. #428

== somewhere-to-go
@date 30 August
@bg chart-room day
@music falling-glass
@ambience hum
We had nine hours of that. #429
On Sunday morning there was a swell running with no wind behind it, and Daigo came to say that we were wanted in Charts. He said it without any commentary. #430
The foreman was there, and the Director. He had locked Sayo out of the hall the day before, nobody knew why. She had a photograph on the table, of a typhoon. #431
Sayo (neutral): It turned on Friday, and at four this morning it stopped wavering. It is coming here. It will arrive with the highest tide of the year. #432
Hatori (neutral): The Board's forecast puts the surge at noon on Tuesday, the first. #433
Sayo (neutral): I think that it may be sooner, but I cannot prove that until it is nearer. #434
Koharu (smile): Let it come. I've slept, I've had an egg, I could fight a horse. How high? #533
Sayo (sad): Thirty-five centimetres above the Ring. It will come from the north-west and pile up in the bight, between Eight and Ten, for about a quarter of an hour. #436
Foreman: Over? #437
Sayo (neutral): Over, and then it will scour the footing, and then through. The high street would have three metres. The clinic would have four. #438
Koharu (neutral): Then you don't stop it, you bleed it. Same as a boiler. Open something at the right minute and take the top off. Have you not thought of that? #534
Sayo (sad): It did occur to me. #535
Koharu (laugh): Up since four, and it takes a mechanic! Give us that pencil. How much have we got to lose? #536
Hatori (sad): Isobe, perhaps you would like to sit down first. #537
Koharu (smile): Don't you start. Length of the bight, times that, times a quarter of an hour. Hold it flat, Mainland. Carry the six. #538
She did it on the edge of the chart, with her tongue out. I had seen the foreman take off her hat, and I would have given anything to jog her elbow. #539
Koharu (smile): There. Half a million tonnes. So all you want's somewhere low and empty, just behind Nine, that holds... #540
@music off
She went back and did the carrying again. #541
Koharu (neutral): School field. #542
Sayo (sad): It is uphill. I have tried sixteen places, Isobe. I tried the cemetery. I did not send for you until I had run out. #543
Koharu (sad): Mainland, check that. I'm always out when I'm showing off. Look at it and say it back. #544
I went through it figure by figure. I have never wanted so much to catch her in a mistake. #545
Itsuki: Half a million tonnes. It's the Low Quarter. #546
Sayo (tearful): If it had still been full, there would be nothing at all that we could do. I should like you to have that. You have built the only thing that can save the town. #446
Koharu (neutral): It's not a thing. It's Net Lane. #447
Hatori (sad): We must flood the Low Quarter again. The motors cannot be trusted in that sea, so it will have to be the crank. I shall of course turn it myself. #448
Koharu (neutral): You couldn't. Look at your arms. #449
Koharu (neutral): Mum's put curtains up. #450
@hide sayo
@hide hatori
@sfx door
@bg dry-quarter noon
@music low-quarter
@ambience sea
I found her at the top of School Steps. Somebody down there was beating a mat. Somebody had painted a gate, and put a notice on it. #451
Koharu (sad): Three days. Four years, and I've had it three days. #452
Koharu (sad): And it's the same handle. You'd think they could've found me a different handle. #453
Koharu (tearful): I got one across, Mainland. I'd got the hang of it. I was going to go round with your pad and make them all write one. #454
She wasn't going to refuse. I don't think that it had crossed her mind. She was just standing there, while it was still a street. #455
@choice #456
* [-2] "The foreman could turn it. It needn't be you." #457
  Koharu (angry): And have HER lie awake? She's got a nice life, she keeps ferrets. #458
  Koharu (sad): I've already got the hands for it. There's no sense spoiling another pair. #459
* [+5] "It'll be quicker next time." #460
  Koharu (surprised): Next time? #461
  Itsuki: We know where the drain is now. And nobody has to pretend to be wasps. #462
  Koharu (neutral): If we got them up on blocks tonight, so they don't flood. And left the hoses laid. #463
  Koharu (neutral): Fourteen days. Twelve, if I put Manabe on nights. #464
  Itsuki: It's only water. It's not clever. #465
  Koharu (tearful): You pick it up and put it over the wall. Oh, you rotten... that's MINE, that is. #466
* [0] "You'll be saving three thousand people." #467
  Koharu (neutral): I know. It's a much better reason than last time. No offence. #468
  Itsuki: None taken. #469
  Koharu (sad): It's funny, it doesn't make the curtains any easier. #470
@end
She told them herself, from the crate, and this time nobody sang. It took four sentences. #471
There was a silence. Then Mrs Oda asked what time on Tuesday, and Mrs Nagi said that in that case she was having her sink, and they all went to find barrows. #472
Koharu (neutral): I'll want the reason chalked on that crank, where I can see it. In case I lose it again. You've got the neatest hand. #517
@choice #518
* [set a8_chalk_number] "3,000 PEOPLE." #519
  Koharu (neutral): That's a reason, all right. It's a bit big to get hold of. Put "including Mum". #520
* [set a8_chalk_water] "IT'S ONLY WATER." #521
  Koharu (smile): That's not a reason, that's cheek. Do it nice and large. #522
@end
Koharu (neutral): And the plate stays on that pawl till the last one's up these steps. #473
Koharu (neutral): I'm not having it so it could be turned, with people down there. We'll take it off Tuesday, at low water. #474
It was a sensible decision. I'd have made the same. #475

== last-ferry
@date 30 August
@bg pier overcast
@music ferry-weather
@ambience sea
The last boat was at four. #476
It was heaving up and down beside the pier, and they were loading it with the very old, the very young and the Board's filing. #477
I had only come to return something. #478
Deckhand: That's my lunch box. #479
Itsuki: I'm sorry it's been so long. The hinge was going, so I've put a new pin in. And I've made it a gasket. #480
He opened and shut it. It closed with a sigh. #481
Deckhand: You did that? #482
Itsuki: It's number twenty-two. I couldn't get the spoon. #483
Deckhand: No, well. Where's your bag? #484
Koharu (neutral): I've got it. #485
She had come up behind me. She'd been to the bathhouse and packed it, and it was leaning against her leg. #486
Koharu (neutral): I'm not telling you to. I've done telling you. I've only brought it so it's a proper choice, and not just that you'd have had to go back for your jumpers. #487
Koharu (sad): It's going to be the same night, near enough. Same tide, same gate. It'll sound the same. You don't know what that'll do to you, and nor do I. #488
Koharu (sad): And if it goes wrong it's three metres in the high street. You can float. That's all you can do, you can float and hold your breath. #489
Itsuki: Do you need a Mate? #490
Koharu (angry): That's not the question. #491
Itsuki: It's not the only one. I'd just like the figure. #492
Koharu (sad): I could do it on my own. I've worked out how. It'd be worse. #493
Deckhand: Two minutes! #494
I looked at the boat. I did it properly, since she would ask. #495
It would be in by eight, and there was a train, and a library, with a dry floor that had never been anything else. #496
Somebody had once climbed a hill in the rain to ask for this. Before the tide, they'd said, and here it was, lifting the pier very slightly and putting it down. #497
@sfx paper
Itsuki: Could you send this from the other side? It's a radiogram. I've got the money in an envelope. #498
Deckhand: "Not in library. On Okinose. Have been told. Not your fault. Staying for the tide, on purpose. Can float. Itsuki." #499
Deckhand: He'll have a fit. #500
Itsuki: I expect so. I'd like to see it, he's never let himself before. #501
@sfx ferry-horn
He put it in the lunch box, where it would be dry, and pulled in the plank. #502
@echo wish noemi
  @show noemi sad
  From the tower, through her grandfather's glasses, the gap between boat and pier was as thin as a hair. Noemi watched it get to be a finger, and then a hand. #503
  The tuft was on the wrong side of it. So that was that: fifty-four days, and the answer was no. #504
  Then the orange speck picked up his bag, and they went up the steps arguing, and in at the gate. And it struck her that she had never said which home. #505
@end
We watched it go out past the end of the wall and start climbing. #506
Koharu (neutral): Reason? #507
Itsuki: I live here. #508
Koharu (blush): Present and correct. #509
She picked up the bag, and it nearly had her over. She had packed every last thing I owned, and sandwiches. It had been a proper choice. #510
@music falling-glass
Halfway up the ninety steps, something touched the back of my neck, and I turned round to see who it was. #511
It was the wind. It was quite warm, and it didn't come in puffs. It just started. #512
Koharu (neutral): That's early. #513

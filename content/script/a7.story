@ids 531
@title Four Heights #1
@recap Itsuki slept for three days, and woke to find his own name on Koharu's doorpost. The log says that she opened the gate to save him, but waited thirty minutes first, and she has taken back her spanner. #2

== last-bath
@date 17 August
@bg bathhouse day
@music bathhouse-rules
@ambience cicadas
The sentence ran out on Monday. Mrs Oda inspected both sides with a white glove, and then the ceilings, with a white glove on a stick. #3
Oda (neutral): Well, you've paid your debt to society. Society's never had such clean feet. Hand in your brush. #4
Koharu (surprised): That's it? I just stop? #5
Oda (neutral): That's how it works. You do a thing, you're told what it costs, you pay it, and you stop. You might make a note. #6
Koharu (neutral): I could come in Wednesdays. #7
Oda (angry): If I catch you so much as rinsing a bucket, I'll have the law on you. #8
@hide oda
Koharu (sad): I don't care for that. I'd got used to it. Go on, then, last go at holding your breath. Face in. #9
@sfx splash
The column behind the buckets had reached the floor and started again. I said goodbye to the chip shaped like Hokkaido for a minute and eighteen seconds. #10
Koharu (smile): Seventy-eight. From nine. If you were a pump I'd write to the papers. #11
Itsuki: We're down to dive at ten. #12
Koharu (neutral): Are we? Shame about the cradle. #13
Itsuki: What's wrong with the cradle? #14
She took a small brass cog out of her pocket, showed it to me, and put it back. #15
So Daigo did Monday's reading, and got "unsettled". #16

== the-comb
@date 18 August
@bg crank-room day
@music hold-this
@ambience cicadas
On Tuesday she spent her dinner hour at the vice, making a comb out of a piece of propeller. #17
I spent mine at the other end of the bench, with the apprenticeship form. #18
Koharu (neutral): Thirty-two teeth. Tokiwa's old one only had twenty. Do you think she'll take that as a comment on her hair? #19
Itsuki: I think she'll count them and be pleased. #20
Koharu (angry): I'm still livid with her. This is only for the comb I knocked in the harbour. I'm not doing anything for the face. #21
She had been polishing it for half an hour, with three grades of paste. #22
Koharu (neutral): You're a long time over that. It's one side. #23
Itsuki: I want to get it neat. #24
I had done Name and Age. The next box was Schools Attended, With Dates. I'd been looking at it since the second grade of paste, and I had no idea. #25
Koharu (neutral): Give it here. What've you put for "Why do you wish to enter the trade?" "I was fallen on." #26
Itsuki: It says to be brief. #27
Koharu (smile): I put "Because". You've missed out your primary school. #28
Itsuki: I'm coming back to it. #29
Koharu (neutral): And "Hobbies as a Child". And "Any Childhood Illnesses". You've left the whole middle. It looks like a ring. #30
Itsuki: It's a gasket. #31
She laughed, and I breathed out, and she gave it back. She'd have spotted it in a second if I had been a machine. #32
Koharu (blush): You'd want digs. You can't stop over that boiler for five years, you'll be a kipper. #33
Itsuki: I hear there's a house going in Net Lane. #34
Koharu (blush): It needs a lot doing. And I believe the neighbours are shocking. #35
Itsuki: Noisy? #36
Koharu (smile): Grinding, at all hours. #37
She held the comb up to the window and looked along it. Then she wrapped it in a clean rag, and stood there weighing it in her hand. #38
Koharu (sad): You could drop this on her desk, when you're passing. She needn't know who it's from. It worked with the watch. #39
@choice #40
* [+5] "No. This one has to be from somebody." #41
  Koharu (angry): Why has it? #42
  Itsuki: She didn't see who took the watch. She did see who hit her. #43
  Koharu (sad): I'd have to stand there while she opened it. #44
  Itsuki: I should think so. #45
  She was gone for twenty minutes, and came back red in the face and walking more easily. #46
  Koharu (neutral): She said, "Is this brass?" and I said, "Yes." I think we've cleared the air. #47
* [0] "All right. I'll go after work." #48
  Koharu (neutral): Don't put it in the middle. Put it a bit to one side. #49
  I put it a bit to one side. Sayo came in while I was doing it, and we both looked at the ceiling until it was over. #50
* [-2] "Just say the word to her. It's quicker than a comb." #51
  Koharu (angry): It's quicker because there's nothing IN it. It's a noise. Anybody can make a noise. #52
  Koharu (sad): If I ever say that, it'll be because there's nothing left I can do. I'm not there yet, thanks. #53
  She got out a fourth grade of paste. #54
@end
I folded the form in four, with the empty part inside. #55

== the-barometer
@date 19 August
@bg pump-house day
@music falling-glass
@ambience pump
@hide all
On Wednesday the cicadas stopped. The sky had gone the colour of a tin tray, and the Director came along the embankment nursing a barometer. #56
Hatori (neutral): Isobe, there is rain coming. Manabe has been down twice, and made himself ill, and cannot get me a figure. #57
Hatori (neutral): If it is under a hundred millimetres, your pumps may stay where they are. If it is over, the bank will slip, and they'll go into the mud with it. #58
Koharu (neutral): Then I'll move them. #59
Hatori (neutral): That is four days' work, and four more to put them back. The great tides begin on the twenty-ninth. You would not be dry this year. #60
Koharu (angry): Then I'll leave them. #61
Hatori (sad): Then you may lose all seven. The Board has also noticed that its cradle has a cog missing, and has sent two by express. It requires a reading tomorrow. #62
Hatori (sad): I am instructed to tell you so. I am not instructed to say that a keel with a headache cannot be compelled, so I do not say it. #63
Koharu (angry): What's wrong with him? What does it do? Tokiwa says there's a page. #64
Hatori (sad): Tokiwa has been very thorough. #65
Hatori (sad): I gave an undertaking, Isobe. It is possible that I should do harm by answering. I have never known, and it has not seemed a thing to try. #66
Hatori (neutral): Amagai, I asked you once whether you felt in any way reduced. #67
Itsuki: I've put on three kilos, sir. #68
Hatori (sad): Yes. That was not the question either time. #69
@hide hatori
He went away along the rails. Beyond the rope, Mr Hirano had been parked where he could see the top half of a plum tree. #70
Hirano: Is that the Director? What's he say? Is it still the twenty-seventh? #505
Koharu (sad): He's just passing the time of day, Mr Hirano. #506
Hirano: Eh? Only I've told my niece the twenty-seventh. She's sending my good trousers. #507
Koharu (sad): That's right. #508
Hirano: The twenty-seventh. I can manage that. #509
She went into the shed, where he couldn't see her, and I followed. #510
Koharu (sad): I've got a headache. #71
Itsuki: You haven't. #72
Koharu (sad): I could have. I could run into something. #73
Itsuki: It's six minutes. You went over me with a hose. #74
Koharu (angry): I know I did. And yesterday you asked Mum where she kept the spoons, and she told you, and then you asked her again. #511
Itsuki: I was checking up on the crab. #512
Koharu (sad): That's quick. You've got very quick, this week. You used to have to think. #513
She waited. I have often thought that if she'd asked me once more, just then, I would have told her. But she had been told once, and she trusted a checklist. #514
Koharu (neutral): No. You passed. I did it myself. So why do I feel like when there's a screw left over? #75
She was turning the cog over and over on the bench. #76
Koharu (sad): It's not even the pumps. That's what's so dirty. It's that kid. I nearly had his face last time, he was just starting to turn round. #77
Koharu (sad): I want it so much I can't tell if I think it's safe. You'll have to say. I'm not fit to. #78
I had seventeen memories left by then. They'd gone on slipping after Thursday, with no dive at all. #79
@choice #80
* [-2] "I'd give you anything. You know that." #81
  Koharu (angry): That's not what I asked! I asked if it's safe, and you've given me a song! #82
  Itsuki: It's safe. #83
  Koharu (sad): You should have said that first. #84
  She searched my face. If the barometer had been a hair higher, I think that she'd have had it out of me. #85
* [+5] "One dive. Either of us knocks once, and it stops." #86
  Koharu (neutral): One. #87
  Itsuki: For the rain. Then the log, and then we'll see. #88
  Koharu (sad): And you'd knock? You wouldn't be brave? #89
  Itsuki: You've seen me in a bath. #90
  She nodded. It was the right way to put it to her, and that's why I'm least proud of it. #91
* [0] "Think of Mr Hirano." #92
  Koharu (angry): I never stop thinking of Mr Hirano. I see him when I shut my eyes. I'm sick of the sight of him. #93
  Itsuki: Well, then. #94
  Koharu (sad): That's a low sort of spanner to use. It fits, though. #95
@end
She put the cog in my shirt pocket, with everything else. #96
Koharu (neutral): Straight to the meter and straight out. Don't touch anything, and don't wipe your feet. #97

== the-twentieth
@date 20 August
@bg sounder-hall lit
@music the-quiet
@ambience hum
It was nearly half past ten before she ran out of things to check. The rain had come in the night, and was drumming on the roof of the hall. #98
Sayo was at her desk, with a yellow bruise, and a new comb in her hair that had been machined from solid brass. She had put her pencil away. #99
Sayo (sad): I have entered an objection to this dive. I am aware that I am not well placed to. #100
Koharu (neutral): Does that comb pull? #101
Sayo (sad): It weighs two hundred grams. I shall wear it always. #102
@hide sayo
Koharu did my clip herself. Then she lay down, and reached across the gap between the cradles, and got hold of the orange cord that hung from my buttonhole. #103
Koharu (neutral): Six minutes. #104
Itsuki: Six minutes. #105
Koharu (blush): And then it's a different day from Sunday. If you had anything you'd been keeping. #106
Itsuki: It's in good condition. #107
@hide all
@sfx dive
@bg black
@music off
@ambience underwater
@synchro
  I went down faster than usual. There didn't seem to be as much of me for the water to get a grip on. #108
  The blue door was standing wide open. I did mean to go straight to the meter. #109
@depth 1
  @bg sea-house shallows
  @music shallows
  There was a party going on. The sardines had hats. Somebody had put a paper crown on the Landlord, and he was enduring it. #110
  Koharu (laugh): Come in, come in! Mind the presents! They keep coming, I can't get them open fast enough! #111
  They were all over the floor, done up in newspaper. As I stepped off the mat another one slid out of my trouser leg, and she pounced on it. #112
  Koharu (smile): Oh, it's the day we got on the tram roof! I'd have sworn I'd never been on the tram roof! #113
  Itsuki: What's the occasion? #114
  Koharu (smile): He's coming. That kid. I've got so much of him now, he's bound to. I've laid him a place. #115
  She had. It was at the end of the table, where he would have room for his elbow. The chopsticks were pointing the other way. #116
  Itsuki: I ought to read the meter. #117
  Koharu (neutral): Stop and meet him. You'd get on. He's a bit like you, only with some go in him. #118
  Itsuki: What will you say to him? #119
  Koharu (angry): I'll say where d'you think you've been. I'll say I've had to do everything myself. #120
  Koharu (smile): Then I'll show him you. I'll say, look what I got while you were out. I trained it from nothing. #121
  Another parcel dropped out of my sleeve. I got my foot on that one. It was long and thin, and I could tell by the shape that it was the last good one I had. #122
  Koharu (surprised): Is that for me? #123
  Itsuki: I thought I might hang on to it for a bit. #124
  Koharu (smile): Course. You have it. I've got heaps. #125
  She meant it, too. She'd already turned away to see to the jelly. It was just that she looked so nice in the hat. #126
  I pushed it under the table with the rest. #127
  Koharu (neutral): He's late. Sit in his place a minute, would you? I want to see if I've got the stool the right height. #128
  I sat down. It was exactly the right height. #129
  Koharu (surprised): Oh. #130
@depth 2
  @bg sea-house shelf
  @music shelf
  The long passage had been cleared. #131
  All the racks were pushed back against the walls, and down the middle she had laid something out on a dust sheet, in order of assembly. #132
  Koharu (neutral): Don't tread on him. I've nearly got the set. #133
  It was a boy. There was a pair of scabbed knees, and a way of going upstairs. #134
  There was a laugh, in three sections. She had tagged each part with the date it came. #135
  Koharu (smile): I thought, why am I keeping these as ornaments? They obviously go together. Look, the tooth goes in the laugh. #136
  Itsuki: What's missing? #137
  Koharu (neutral): Only the front. And there's something bothering me. Come and look at this elbow. #138
  She turned it over. On the underside were four bright little holes, with the threads still sharp. #139
  Koharu (sad): That's not been lying in a drawer for seven years. That's been in use. That's been taken off something, just lately. #140
  Itsuki: Probably something that didn't need it. #141
  Koharu (neutral): They're all like it. They're still warm when I get them. I've been so pleased, I never asked where the scrapyard was. #142
  Koharu (sad): I'd never strip a going machine, you know. Not even for the pump. The tram was already off the road. #143
  Itsuki: I know you wouldn't. #144
  Koharu (neutral): Hold the lamp a bit higher. #145
  I tried. It was awkward, without the elbow. #146
  She looked up to see what was the matter with the light. Then she looked at my sleeve, and at how it hung. #147
  Koharu (surprised): Mainland, undo your shirt. #148
  Itsuki: I have to read the meter. #149
  Koharu (tearful): I can see the racks through you. I can read the LABELS. #150
  She had snatched up a knee and was trying to push it back into me, anywhere, with both hands. It wouldn't go. They only thread one way. #151
  Koharu (tearful): You said nothing gone. You said you'd looked! #152
  Itsuki: You won't remember this. #153
  Koharu (tearful): Then I'll find out twice! #154
@depth 3
  @bg sea-house trench
  @music trench
  I sank through all the kitchens, and at the bottom there was a staircase that had never been there. It went up. #155
  She was sitting on the top step in the dark, with a tin can against her ear. The string went out through the landing window. #156
  Koharu (sad): Shh. I do this every night. I don't know I do. #157
  Itsuki: Does anyone ever answer? #158
  Koharu (sad): No. But it's tight. If there was nobody on the other end it'd be slack. #159
  I sat down on the step below. I could feel the string, as a matter of fact. It went in just under my ribs. #160
  Koharu (neutral): I know who you are, down here. I've known since I fell on you. Nobody else would've put their arms out. #161
  Itsuki: Why didn't you say? #162
  Koharu (sad): It's a long way up. And she's so busy. #163
  Koharu (tearful): And I know where they're coming from, the stilts and that. I've always known. That's what I keep down here. I knew, and I let her go on opening them. #164
  Itsuki: So did I. #165
  Koharu (tearful): I know you did. We're a pair of swine. #166
  Itsuki: You can have the rest. There's only a few. Then you'd have him back. #167
  Koharu (angry): I don't WANT him back! #168
  It went all through the house. Somewhere below, plates slid in the rack. #169
  Koharu (tearful): I thought I did. He's my best friend, and he's been gone seven years. He's never even seen my pump. #170
  Koharu (tearful): I want the one who shut the valve. I never saw him before in my life. And I'm pulling out his floor to get at some old photos. #171
  Itsuki: Then let go of the can. #172
  Koharu (tearful): I can't. It's the hands. They had hold of something once and they've never had it explained to them. #173
  She lifted the other fist, and tried to bring it down on the banister, once. I saw how hard she tried. #174
  The string gave a small, apologetic tug, and something came away. #175
@end
@bg sea-house shallows
@music off
@hide all
I got to the cupboard under the stairs on my hands and knees. The octopus moved aside without being asked. #176
@sfx splash
@bg sounder-hall lit
@ambience hum
Itsuki: Eighty-eight millimetres. Three days. The bank will hold. #177
Technician: Thank you. And the tides? #178
Itsuki: The what? #179
Koharu was sitting up, streaming, with her whole face alight. #180
Koharu (laugh): I've got him! He turned round! We're on the wall, and he's running on ahead, and he turns round to say come ON, and it's... #181
@show koharu surprised
Koharu (surprised): It's... #182
She had a nice face, whoever she was. She was staring at mine. I thought I'd go over and ask what was the matter. #183
@sfx heartbeat
@shake
@bg black
@hide all
@ambience off
The hall clock said twenty to eleven. It went up, and sideways, and there was a tug at my buttonhole. #184

== three-days
@date 23 August
@bg black
@music off
@ambience rain
I'm told that it was three days. There wasn't any tunnel, or light. It was like being a house when the people are away. #185
Things stood about under sheets. A good many of the sheets had nothing under them. #186
@sfx clank
Tink, tink. #187
That came quite often. I didn't know what it was, but it was nice and regular, and I used it to tell the time by. #188
Tink, tink. #189
Sometimes it was brisk, and sometimes it dragged. #190
Once it stopped for most of a day, and was taken over by somebody with less wrist, who said, "Is this right? Is he getting it?" #191
When the first one came back it was different. It had been somewhere, and found something out. #192
Tink, tink. #193
It began to get on my nerves. There was something that you were supposed to do. You always did it, it didn't matter if you were sulking or on fire. #194
Who had said that? She'd been looking for the chalk. It had been behind her ear, and I had seen it there, and not told her. #195
I'd seen it from in front. That was odd. There was no back of anybody's head in the way. There was just an ear, quite close, with chalk on it. #196
And next to that there was a nail, and a bun with sesame seeds. And a wardrobe. #197
There was a tremendous amount of it, when you started looking. It was all from this summer, and it wasn't under sheets at all. #198
Tink, tink. #199
Oh, all right, I thought. #200
@sfx knock
I had to use a fingernail. #201
@bg clinic rain
@music the-quiet
The window was grey and running. I was on the trolley, next to the curtain. #202
Everything in the room that could be tightened, levelled or oiled had been, several times. #203
She was standing at the foot of the trolley with the spanner just above the rail. She had lengthened the cord rather than take it off me. #204
Koharu (tearful): Do that again. #205
@sfx knock
Itsuki: Still here. #206
Koharu (tearful): Who am I? #207
Itsuki: The management. #208
Koharu (tearful): What's a gasket for? #209
Itsuki: Takes the difference. #210
She put the spanner down on my shins, and walked to the corner of the room, and stood in it, facing inward, for about a minute. #211
@sfx door
Kuroda: There you are. Lie still. You've been unconscious since Thursday, and she has been knocking on that rail for nearly all of it. #212
Kuroda: Follow my finger. Good. Now tell me something that happened when you were eight. #213
I had a look. #214
Itsuki: Could I do twelve? #215
Kuroda: Is there anything at all before that? #216
Itsuki: There's a green gate. But I think I only remember having written it down. #217
Kuroda: Hm. Well, you appear to be standing on something. I'd give a good deal to know what. #218
Kuroda: That's twice I've had you on this trolley, and I don't do a third for anyone. #219
She twitched the curtain straight on her way out. Behind it, Sayo's mother was breathing, very slowly. #220
@echo gate reiko
  @show reiko sad
  One point one metres, falling. It was hard to hear the room now. Since the first of August everything had been a long way off. #221
  But she had got the knocking, through the floor. Two thousand one hundred and six pairs. She had counted, having nothing left to help with but that. #222
  So that was what she had bought: fifty-one kilos, on both feet, not giving up. She went over the figures again. It had been very reasonable. #223
@end
Koharu came out of the corner. She had dried her face, and put something else on it. #224
@sfx paper
Koharu (neutral): Crab brought me these. Friday. He's never given anybody anything. #225
It was the list of my memories, folded very small. Thirty-three lines, and twelve of them crossed out. I had dated the crossings-out, being me. #226
Koharu (neutral): "On stilts, in wet tar." That's the fifteenth, that pencil. And I asked you on the sixteenth. #227
Koharu (sad): "Nothing gone." You knew I was taking them, and you looked at me and said it back. #228
@choice #229
* [0] "They were no use to me. You were so happy." #230
  Koharu (sad): I was. I was as happy as a pig. I'll always have that, now, won't I? Exactly how happy I was, and what it was. #231
  Itsuki: I didn't think of that. #232
  Koharu (neutral): No. You'd have had to ask me. #233
* [-2] "They were mine. I could give them if I liked." #234
  Koharu (angry): And I could've not TAKEN them if I liked! Only I wasn't told there was a liking! #235
  Koharu (angry): You used my hands, Mainland. You know what I'm like about that. You put them in your pocket and let them help themselves. #236
  There was no answer to that, and I was stupid enough to look for one. #237
* [+5] "I ticked it. The pencil didn't slip." #238
  She had been braced for a lovely reason. Without it to lean on, she swayed a bit. #239
  Koharu (sad): No. It didn't. #240
  Itsuki: It was the boat again, only worse. Write it down. #241
  Koharu (tearful): I have. I wrote it on your foot, Friday night. It's quite long. #242
@end
Koharu (neutral): Can you stand? #243
Itsuki: I don't know. #244
Koharu (neutral): Find out. There's two things I've got to show you, and the Director wants to go first. He's been in that corridor since Thursday, practising. #245

== the-memorandum
@date 23 August
@bg clinic rain
@music the-quiet
@ambience rain
He had it on a card, and he addressed it to the drip stand. #516
Hatori (sad): To Amagai. Isobe has arrived at most of this with a crowbar, so I do not think that I can now make it worse. #247
Hatori (neutral): Item one. You were born on this island, in a fish van. You lived at sixteen, Net Lane, until you were eleven. #248
Itsuki: The back window sticks. #249
Hatori (neutral): I dare say. Kindly do not interrupt, I can do it if I am not interrupted. Item two. On the night of the storm, you were... #517
Hatori (sad): Item two. #518
The card had begun to rattle. He took hold of it with the other hand as well. #519
Hatori (sad): You had one sandal on. I kept thinking that somebody ought to go back for the other. #520
Itsuki: Shall I, sir? #521
He didn't give it to me, but he let it be taken. It was typed, and had gone as soft as cloth. The date at the top had been changed six times. #522
Itsuki: "You were drowned. Dr Kuroda restarted your heart, but you did not come back. Pause here in case he has questions." #523
Koharu (sad): Have you? #524
Itsuki: Not yet. "Three. You had three friends, Isobe, Tokiwa and Urabe. The Sounder could fetch you back, at the cost of all that they remembered of you." #525
Hatori (sad): They were asked. I am told that Isobe did not let the question finish. #252
Koharu (neutral): I don't remember that. #253
Hatori (sad): No. That was the price. #254
Itsuki: "Four. You have had the use of those memories." Then it's in ink. "Diving sends them home to the keel. Isobe has had all that can be shaken loose." #526
Hatori (sad): The other girls' are in you still. But they were stacked on top of hers, and have gone down behind something. I do not think that you will reach them. #515
Itsuki: That's why I could see the back of my head. It was their view. #256
Hatori (sad): You generally went first. #257
It's a peculiar thing to be told. I kept waiting to feel that the floor had gone, and all I could think was that I hadn't been on my own. #258
All those years, showing off to nobody. #259
There had been someone just behind me the whole time, looking. That's what the picture was. #260
Itsuki: I've got a question now. My father told me I had a fever. He told me what flavour the medicine was. #527
Hatori (sad): He asked me what he should say. I suggested the fever. The medicine must have been his own. #528
Itsuki: It says, "Five. Ask his pardon." That's been crossed out. #529
Hatori (sad): It seemed to be asking you for something further. I should like the card back, please. I am used to having it. #530
I gave it to him. I wasn't ready to do item five, and he didn't wait to see whether I would be. #531
Itsuki: And the squid? The free tram? Why didn't anybody say? #261
Hatori (neutral): That is the town's affair, and I will leave the town to tell you or not. It was kindly meant. #262
Itsuki: What happens if I dive again? #263
Hatori (sad): What you have lost so far is pictures. There is also what they were hung on. If that goes back to her, I do not know whether there would be anyone left to ask. #264
Hatori (neutral): I have told the Board that you are broken. They are sending a form. #265
Koharu (angry): Tell him about the metal fatigue. #266
Hatori (sad): I knew that you had turned the crank. I wrote that the gate failed because I thought you had forgotten it, along with him. #267
Hatori (sad): I thought, there is one child at least who will never have to know. And then you took such an interest in hinges. #268
Koharu (sad): Seven years. You could've just asked me. #269
Hatori (sad): Yes. #270
Koharu (angry): Is there ANYBODY on this island who's ever just asked anybody anything? #271
Hatori (neutral): Manabe does. It is thought to be a mainland habit. #272
He picked up his umbrella. At the door he turned round, and for once there was no heading on it. #273
Hatori (sad): You used to come to my window and ask if I had any jobs. I gave you a piece of string to straighten. You were at it all afternoon. #274
Hatori (sad): I only mention it in case you would like to have one. #275
@hide hatori
@sfx door
Somebody else had had to tell it to me, but it was a memory. I put it on the empty shelf. #276
Itsuki: So I'm that kid. #277
Koharu (neutral): You're that kid. #278
Itsuki: I was jealous of him. #279
Koharu (sad): You charged a boy ten yen to look at your own tooth. You weren't anything special. Get your shoes on. #280

== upstairs
@date 23 August
@bg low-quarter roofs
@weather rain
@music low-quarter
@ambience rain
The bank had held. All seven pumps were hammering away in the wet, with a tram driver and a fishmonger going up and down between them, and no sign of any rope. #281
She'd laid planks along Net Lane, on trestles, at the height of the bedroom windows. She went in front, and didn't tell me where to tread. #282
Koharu (neutral): I came Saturday. Kuroda threw me out, so I left Manabe knocking and I came here. I thought I'd do some shovelling. #283
Koharu (neutral): I'd seen that kid turn round by then, and he had your face. But I thought I might have put it on him by mistake. From seeing so much of it. #284
We climbed in over her own sill. The room had a bed in it, made of mud, and a mud desk with a mud lamp. #285
One strip of the floor had been scraped, leading to the door. #286
Koharu (sad): I was only wiping it to see if the wood was sound. #287
@weather off
@music lanterns
@cg doorpost #288
She had cleaned the doorpost from top to bottom. It was the one thing in the house that was any colour. #289
The marks had been cut with a knife, and that's why they had lasted. #290
There were four, close together, about level with my breast pocket. Each had a name, and the same date. #291
SAYO was the highest, and had been given to the millimetre. Then KOHARU, who had clearly been on her toes. Then NOEMI, at a slant. #292
The lowest had two lines, one just above the other, and a note: TUFT DOES NOT COUNT. #293
Next to that, in the same square, furious capitals that were on my waistcoat pocket, it said ITSUKI. #294
Itsuki: I was the shortest. #295
Koharu: You were tiny. I used to rest my elbow on you. #296
I put my finger in the notch. Nothing came. It was a groove in a piece of wood, that somebody had once stood under with his heels together. #297
Itsuki: Do you remember it? #298
Koharu: It was my birthday. Tokiwa brought a set square. Urabe said she was really two metres but she was saving it. #299
Koharu: You cried about the tuft, and I gave you the second line so you'd stop. Then we had melon ice, and you were sick out of that window. #300
Koharu: I've got all of it. I can smell it. I've got what you said when my rabbit died. #301
Itsuki: What did I say? #302
Koharu: "Can I have the hutch." #303
Itsuki: I sound awful. #304
Koharu: You wanted it for the crab. So he'd have a bedroom. And then you came round next day with a stone you'd painted to look like the rabbit. #493
Itsuki: Did it? #494
Koharu: It looked like a potato with a headache. I slept with it till I was ten. I found it yesterday, in the bed, with the shovel. #495
Koharu: I'd have chucked it in the barrow, a week ago. I'd have thought, what's this stone doing here, and never known I was sad. #496
Itsuki: Where is it now? #497
She didn't answer. One pocket of her overalls was hanging a good deal lower than the other. #498
Koharu: You were the best thing I had. You were over that plank every morning before I'd got my eyes open. #305
Koharu: I never had a thought till I was eleven that I didn't tell you. #306
Koharu: And I've been walking round with the hole of that in me, thinking it was just what I was like. #307
@cg off
@show koharu sad
The rain came through the roof in several places, where her father had done it. #308
Koharu (sad): And them two. We weren't three bolts in a drawer. Urabe used to sleep in that bed with her feet in my back. I taught Tokiwa to spit. #309
Koharu (sad): I hit her, and I taught her to spit. #310
Itsuki: Will you tell them? #311
Koharu (neutral): It'd only be telling. They wouldn't feel it, any more than you do. #312
@if a6_took_key
  Across the gap, the window of number sixteen had a curtain of weed. I had the key to that house on a nail at home, with a frog on it. I'd chewed that frog. #313
@elif a6_took_marble
  The marble ticked against my pocket. #314
  She glanced at it, and I saw her know who had smashed the bottle, and who had told him to, and decide that I'd had enough for one day. #315
@else
  My own bedroom was just across the plank, with weed hanging in the window. I waited to feel like going in. #316
@end
Koharu (tearful): I'd give them back. I've tried. I got in the cradle on Friday night and shoved. It's a ratchet, it only goes one way. #317
Koharu (tearful): You've got no being little. You've got nothing till you're twelve. I've got two lots and you've got none. #318
She had her knife out, for something to hold. It was the same knife, I should think. #319
@choice #320
* [+5] Stand against the post, heels together. #321
  Koharu (surprised): What are you doing? #322
  Itsuki: It's out of date. #323
  For a moment I thought she would walk out. Then she put her hand flat on my head, and had to go up on her toes, and I felt the blade bite just above my scalp. #324
  Koharu (tearful): Forty-four centimetres. Where did you get it all? #325
  Itsuki: That part's mine. Does the tuft count? #326
  Koharu (tearful): No. #327
  But she cut the second line. #328
* [0] "You can tell me them. One a day." #329
  Koharu (sad): It's not the same. #330
  Itsuki: It's how most people get theirs. From their aunts. #331
  Koharu (sad): One a day. That's years, that is. #332
  She sounded as though she would have loved that, and as though it were out of the question. #333
* [-2] "So we were always meant to find each other." #334
  Koharu (angry): We were meant to live next door. Then I was meant to go off you at thirteen, like a normal person. #335
  Koharu (sad): Don't make it pretty. You got a forged letter and I fell off a gate. #336
@end
Itsuki: You said two things. #337
Koharu (neutral): Yes. #338
Itsuki: Was that the bad one? #339
She folded the knife, and wiped the post once more with her sleeve, where it didn't need it. #340
Koharu (sad): That was the present. #341

== the-log
@date 23 August
@bg crank-room night
@music off
@ambience rain
It was dark enough at Nine to need the lamp. #342
She had strung lines across the crank room, and the gate's log was hanging from them in single pages. #343
Koharu (neutral): Came apart lovely. I found the drain, by the way. It's behind the school. Dad's put a mattress in it. #344
Koharu (neutral): I had the front half clipped shut. I want you to know that. I had it shut till about four this morning. #345
The tarpaulin was folded up in a corner. I had never seen the crank. It was black, and rather beautiful, with a long grip cut in a diamond pattern. #346
@sfx paper
She unpegged the last sheet. It was just a column of times, in faint purple, with a few words against each. #347
@music the-quiet
Koharu (neutral): You read it. You've got the voice. #348
Itsuki: "Twenty-three nineteen. Pit hatch open. Load on pit ladder, twenty-eight kilos." #349
Koharu (neutral): That's you. #350
Itsuki: "Twenty-three twenty. Sea door breached. Hatch shut. Hatch held by pressure." Then there's "hatch handle" fourteen times. #351
Koharu (neutral): That's us, trying it. It'd never have lifted. There's only one way to get the water out of that pit, and you're looking at it. #352
I looked at the crank, and at the hatch that I'd been walking round since the second of July. #353
Itsuki: Koharu. That's the reason, it's me! I was shut in the pit! You didn't do it for nothing, you did it to get me out! #354
Koharu (neutral): Yes. I had about a minute of that. It was very nice. Go on. #355
Itsuki: "Twenty-three twenty-five. Hand on crank." #356
Koharu (neutral): There's a switch in the grip. Go on. #357
Itsuki: "Pit level one metre. Pit level two metres." It's just levels. "Twenty-three forty-four. Pit full." #358
Itsuki: "Twenty-three forty-five. Load on ladder, nil." #359
Koharu (neutral): Go on. #360
Itsuki: "Twenty-three fifty-five. Crank, first turn." #361
The rain blew against the window, and drew off again. #362
Koharu (neutral): It doesn't say "hand off". I've held it up to the light. I had hold of it the whole time. #363
@near wait
Koharu (sad): Thirty minutes, from my hand on the crank to the first turn. I knew what to do, and I was stood there ready, and I let you drown first. #364
Koharu (sad): If I'd turned it at twenty-five past, you'd have got your socks wet. #365
@farside wait koharu
  @bg crank-room storm
  @show koharu tearful
  At twenty-three forty-six it came to her that he couldn't hold her to it any more. #366
  She had asked to be let off a hundred and nine times. She had offered him her bike, and her knife, and to be his servant. Now there was nobody to say no. #367
  Nobody would know, either. Sayo had her arms over her head. She could turn it now and say that he'd said she could, right at the end, very quietly. #368
  It was probably what he had been going to say. After the squid. #369
  Through the window there were still torches in Cockle Lane. Five, six. One of them was going very slowly and dipping, with somebody on its back. #370
  She found that she didn't care about them. #371
  That was the thing she would have been most ashamed of, if she had been let keep it. She didn't care if it was her own mother. #372
  She'd have drowned the lot, and the mainland too, for one more go of him saying "over". #373
  But he cared. He had cared so much that he'd done the octopus twice. And it was the only thing of his that was still going, and he had given it to her to hold. #374
  Her arms started without her. She felt the handle begin to dip, and she got her knee under it, and her teeth in her sleeve, and fought them. #375
  The log has no column for that. It took far more strength than the forty turns. #376
  "Into a what?" her mouth kept asking the floor. But underneath she was telling him, I'm holding it, you pig. Look. Like I love it. #377
  Nine minutes to go. #378
@end
Itsuki: There were people down there. The siren had only just gone. You'd have been giving them time. #379
Koharu (neutral): I thought you'd say that. It might be. Or I might have just been stood there wetting myself. I've no way of telling, have I? #380
Koharu (sad): But say you're right. Say it's the good one. Then I weighed you. I was eleven, and I had my best friend under my feet, and I did a sum. #381
Koharu (tearful): You can hear everything through that hatch. I tried it this morning, with your radio. You can hear the man breathing between the records. #382
Koharu (tearful): Nineteen minutes, you had air. You knew I was there. You knew what the crank did, you'd helped with my project. What do you think you were saying? #383
Itsuki: I don't know. #384
Koharu (tearful): I do. Anybody would. You were saying, "Koharu, turn it." You were saying please. #385
Koharu (tearful): And then you stopped, and I gave it another eleven minutes to be on the safe side. #386
She wasn't shouting. I'd have given anything for her to shout. #387
Koharu (sad): I used to think the worst thing would be if there wasn't a reason. #388
@choice #389
* [-2] "It doesn't matter. I'm here, aren't I?" #390
  Koharu (angry): You can't get in a BATH. You've been scared for seven years and never known what of. It was of ME, taking my time. #391
  Itsuki: I don't remember it. #392
  Koharu (sad): Your legs do. #393
* [0] "There could be something that isn't in the log." #394
  Koharu (neutral): There could. A man might have made me. I might have been sleepwalking. #395
  Itsuki: I'm only saying that we don't know. #396
  Koharu (sad): I've done making them up, Mainland. I did it for seven years, and look what the real one was. #397
* [+5] Read it again, all of it, and peg it back up. #398
  She watched me go down the column. I didn't skip the levels. When I'd finished I hung it on its line, straight, with both pegs. #399
  Itsuki: That's what it says. #400
  Koharu (sad): You're not going to tell me it's all right. #401
  Itsuki: I haven't looked yet. I've only just been handed it. #402
  Koharu (tearful): No. That's right. That's how I'd want it done. #403
* [+5 far wait] "It says you never let go. Not once." #404
  Koharu (sad): That's what I'm telling you. #405
  Itsuki: People who freeze let go. So do people who've made up their minds. That looks to me like somebody holding something. #406
  Koharu (surprised): Holding what? #407
  Itsuki: I don't know. But whoever gave it to her had no idea how heavy it was, and I think he'd want to say so. #408
  Her hand had gone up to her throat. #409
  Koharu (tearful): I'd no voice for a week, after. They said it was the cold. #410
@end

== the-spanner
@date 23 August
@bg crank-room night
@music low-quarter
@ambience rain
She went round the room taking down the pages, and knocked them square on the bench, and put the clip on. #411
Then she reached up for the full jar, and felt in her pocket, and dropped in a washer for me. It made the same noise as any other. #412
Koharu (neutral): Four hundred and thirteen. Right. That's the paperwork. #413
@sfx paper
Koharu (neutral): This is Form 12. There's a box on the back where the keel can end it. Nobody's ever used it. #414
She had pressed firmly. It had gone through all three copies and marked the bench. #415
Itsuki: I wasn't going to dive again anyway. Not unless we had to. #416
Koharu (neutral): "Unless we had to." There you go. There'd be some rain, or some old man. And you'd look me in the eye and say it back. #417
Koharu (neutral): It's not just diving. It's the pump and the gates and all of it. There's a boat every day till the thirtieth. I'd like you on an early one. #418
Itsuki: You're sacking me. #419
Koharu (sad): I'm taking you out of service. #420
Itsuki: Because I lied. #421
Koharu (sad): I could get over that. I'd have made your life a misery and then got over it, I was looking forward to it. #422
Koharu (sad): It's that I've had two goes at you now. Once by stopping still and once by helping myself. And I love you, so that's obviously no protection. #423
She said it in passing, on the way to something else. I don't think she noticed that it was the first time. #424
Koharu (neutral): When a machine's had somebody's arm off twice, you don't say, well, it didn't mean to. You put a fence round it. #425
Itsuki: I had something to say to you at half past eight. It was going to keep. #426
Koharu (tearful): It's not in stock. #427
Itsuki: You haven't heard it. #428
Koharu (tearful): One knock, Mainland. #429
@sfx clank
She did it with her knuckle, on the pipe, quite softly. #430
One knock is stop, whatever it is, whoever says it. I had broken that once, in the track, and I'd broken everything else since. #431
It was the only thing of hers that I had left to keep. #432
I stopped. #433
She got the rag and went over to the wall. Weight, Clamp, Lamp, Mate. It only took one wipe. She left the nail, since it would have made a hole. #434
Koharu (neutral): And I'll have my nineteen. #435
I had been trying to give it back for fifty-three days. I went to undo the cord, and of course there was nothing to undo. It was a splice. #436
She held out the side cutters, handles first. #437
@choice #438
* [set a7_cut_cord] Cut it yourself, close to the spanner. #439
  It took both hands. That left me nearly the whole metre, hanging from my buttonhole with nothing on the end. #440
  Koharu (sad): You'll catch that in something. #441
  Itsuki: I expect so. #442
* [set a7_gave_shirt] Take off the shirt, and give her the lot. #443
  Koharu (surprised): I don't want your shirt. #444
  Itsuki: I'm not cutting it. It's a good splice. You'll have to. #445
  She stood there holding it by the collar, still warm, with the weight in the pocket. #446
@end
She hung the spanner on the wall. There had been an outline waiting for it all summer, and it fitted exactly. #447
Koharu (neutral): You were a good Mate. I'll put that in writing, for the college with the tank. #448
Koharu (tearful): Mind the hatch. #449

== from-the-front
@date 23 August
@bg bathhouse night
@music bathhouse-rules
@ambience rain
@if a7_gave_shirt
  I walked home through the rain in my vest. Mrs Oda didn't even give it a number. #450
@elif a7_cut_cord
  I caught the cord in the bathhouse door. Mrs Oda freed me without even giving it a number. #451
@end
She had my bag down, and was ironing things that I'd never have thought of as having a flat state. #452
Oda (sad): I hear you've been told. #453
Itsuki: I was a very restless child. #454
Oda (sad): You were like a bag of frogs. I had you from six in the morning till your father's boat came in, nine years, and I never sat down. #455
Oda (sad): You put a shiitake up your nose when you were three, and it was there for a week. That's all that is. I didn't like to say. #456
Itsuki: Thank you for picking them out. #457
Oda (angry): Don't you thank me. I knew on the fifteenth. I stood in that room and watched you read it off a page, and I went down and did the towels. #458
Itsuki: You minded me for nine years, and I walked in and told you my name. #499
Oda (sad): You tried to. #500
Itsuki: I'm sorry I don't remember you. #501
Oda (sad): I remember you. That'll do for the two of us. #502
Oda (sad): They put you on that boat in a blanket, and I wasn't let say goodbye. I have missed you every day, and there's no rule about it, so you needn't look. #503
I put my arms round her. She came up to my second button, and she kept hold of the iron. #504
She ironed a sock. #459
Oda (sad): It's the nine o'clock, is it? I've done you a lunch. I've done you three, I couldn't stop. #460
Itsuki: Can I tell you in the morning? #461
@hide oda
@bg itsuki-room night
@music nineteen-minutes
@ambience crickets
The rain had given over at last. I lay on the futon and, from habit, went to pick an old memory to go to sleep by. #462
There was the piece of string that I had straightened for the Director, and the mushroom. Otherwise, just shelf. #463
I thought that I had better find out how bad it was. So I got the notebook, and turned to a clean page, and headed it Things I Have Got. #464
> One: a deckhand, reading my ticket. Two: half a mackerel. Three: being fallen on. #465
I only meant to do the main ones. But you can't put the nail without the puddle, and that brings in the boathook. #466
By midnight I had got to the blackout, and was on number a hundred and sixty. At one I had to go down and borrow the back of Mrs Oda's laundry book. #467
@sfx pinch
Pinch (neutral): Click. #468
Itsuki: Informer. #469
Pinch (smile): Click. #470
Itsuki: No, you were right. Was it you that I went down there after? #471
He thought about it. Then he went to his corner, and dug, and came back with a very old spoon, black all over, and laid it on my knee. #472
That was number four hundred and six. #473
@hide pinch
I finished at ten past three, with five hundred and eighty. I'd had fifty-seven for the whole of my childhood, and had thought myself well off. #474
And there wasn't a cowlick in any of them. They were all from in here, looking out, and in about five hundred the same person was in the way. #475
Nobody had lent me those. If I dived again, and every borrowed thing went home, I would still have this summer to stand on. #476
Dr Kuroda had wanted to know what was holding me up. It was that. #477
It wasn't a thing that I could prove. I wouldn't do it behind her back, either, ever again. #478
But I looked at it, for a good long time, and if it came to it, I would go. #479
That left the thirty minutes. #480
I tried being angry. #481
I lay there and thought about the ceiling coming down, and someone just overhead with her hand on the handle, and I did get something. It was quite big. #482
It was no good pretending that I wasn't. She'd have heard it rattle. And I still loved her, which didn't seem to take up any of the same room. #483
I could go and tell her that it didn't matter. She would thank me, and put that on the bill as well, and go on paying until she died. #484
She had only ever finished paying for one thing in her life, and that was the blackout. Somebody had told her the price. #485
@music off
I sat up. #486
@bg bathhouse night
@music hold-this
@sfx knock
Oda (angry): It is half past three. Somebody had better be on fire. #487
Itsuki: I won't be needing the lunches. Have you got one of those pads with the carbon paper? That you do the accounts on? #488
Oda (neutral): What do you want with an invoice book? #489
Itsuki: I'm owed something. #490
She looked at me through the gap in the towels, in her hairnet. It came over her face slowly. #491
Oda (smile): Top drawer. Use a ballpoint, and lean on it. #492

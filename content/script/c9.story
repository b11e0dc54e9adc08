@ids 623
@title Siren #1
@recap The surge came twelve hours early, with the Low Quarter full of people and the power out. Itsuki went down to knock on the doors, and left Noemi alone with the lever. #2

== the-field-set
@date 31 August
@bg sounder-hall lit
@music falling-glass
@ambience hum
@sfx paper
Postcard: Dear Slack Water. It has stopped hurting altogether. I have never known it do that. I do not like it. Bad Knee. #3
On Monday morning there were no birds. There was no wind either, to speak of. The air felt like the inside of a mouth. #4
The Director had sent for us at ten. He had spent the night on top of the tether's safe, and had the pattern of the handle in his cheek. #5
Hatori (neutral): Arrangements. The surge is expected at noon tomorrow. It will be thirty-five centimetres higher than the wall, or, in the Board's phrase, moderate. #6
Hatori (neutral): At the top of it, Miss Isobe will open Gate Nine, and the Low Quarter will take the difference. #7
Hatori (neutral): She proposed this herself. I would ask you not to be nice to her. #540
Hatori (sad): It must be done to the minute. Too soon, and the basin is full before it is needed. Too late, and it is the high street. #8
Itsuki: And the people down there? #9
Hatori (neutral): Have been given until six tomorrow morning. They intend to use all of it. There is a piano. #10
Hatori (neutral): At six, Miss Urabe will sound the siren, by whatever means she customarily employs. #11
Noemi (surprised): You know that it's a tape? You know about the frog? #12
Hatori (sad): I served my apprenticeship under that cough. #13
He unlocked a cupboard, and took out something like a lunch box, with two beads on it and no cord. #14
Hatori (neutral): The field set. It puts a keel and a diver in touch at up to two kilometres, awake and on their feet. The walkie-talkies will be useless once it starts. #15
Hatori (neutral): Regulations oblige me to issue it. I have also put a label on, to say that it is not to be used. #16
Kuroda: And I've brought a mallet. In the pool I can pull him out after four minutes. That thing stays open for as long as she keeps it open. Put it on the floor. #605
Noemi (neutral): I'd like to have it, please. Only to hold. If he got blown off somewhere, I'd know where. #606
Kuroda: You've still got a string on every memory you took. Let them slide across gently, and they might simply go. He might stand without them. He's been busy. #607
Kuroda: If you snatch, it'll come out like a weed, with whatever's grown round it. #21
Itsuki: What's grown round it? #22
Kuroda: This summer. He'd lose everything since the first of July, and you with it. #24
Noemi (sad): Then I won't snatch. #608
Kuroda: Won't you? Director, have you finished with that tea? #609
She took his cup, and stood it on the edge of the desk, next to Noemi's sleeve. #610
Kuroda: It's Institute property, and it's cracked. Nobody wants it. I'm going to push it off, and you're going to let it fall. Then you can have your box. #611
Noemi (smile): Is that all? I'm known for dropping cups. #612
The doctor moved one finger. I didn't see the sleeve go. There was just no crash, and Noemi looking at what she had in her hand. #613
Noemi (surprised): I wasn't ready. #614
The second time she put her hands in her pockets, and caught it between her knees. The third time she shut her eyes, and got it with the hem of the coat. #615
Noemi (tearful): Do it again. It's only because I've got to know it. #616
Kuroda: No. That's three out of three. I'm sorry, Urabe. It's not a fault, in most people. #617
She had picked up the mallet. #618
Itsuki: Doctor, it's my summer. Am I being asked? #619
Kuroda: You saw that. #620
Itsuki: Yes. If I'm in the water tomorrow, that's who I want on the other end. #621
She looked at me for about as long as it takes to count a pulse. Then she hit the cup. #622
@sfx cup-break
Kuroda: I had to hit something. Sign for it. #623
Noemi put the lunch box in the coat, a long way down, on the side away from the square thing. #25
Noemi (neutral): It won't come up. He's going to be standing next to me the whole time. He said so on the first of August, I've got it in the log. #26
Kuroda: See that he is. I've started that heart once, and I'm too old to do it again. #597
Hatori (sad): There is one further item. I should like to see you both on Wednesday. It is not about anything. I should merely like to see you. #598
@hide hatori
In the corridor somebody was sitting on the floor, outside the new lock, with a packed briefcase on her knees. #27
@music significant-figures
Sayo (neutral): Amagai. Urabe. I have been excluded on the evidence of a cake. #28
Noemi (neutral): I heard. Rotten luck. #29
Sayo (neutral): It was a sponge. There was nothing in it from which a man of his abilities could have drawn an inference. #30
Noemi (neutral): They can surprise you. #31
Sayo (sad): You left a gap last night. Between the drains and the serial. It was fourteen seconds. #32
Noemi (sad): I was expecting something. #33
Neither of them was looking at the other. They were both addressing a fire bucket. #34
Sayo (neutral): I do not listen, of course. But if a correspondent had been informed upon, I imagine that they would be extremely angry. #35
Noemi (sad): I should think they would. I'd want to hear all about it. I'd want it every day, Sundays included, for about sixty years. #36
Sayo (surprised): That is twenty-one thousand, nine hundred and fifteen stamps. #37
Noemi (neutral): Or there's stairs. #38
Sayo took hold of her left wrist, and held it, with the watch ticking inside her fingers. #39
Sayo (sad): They will have to let me in tonight, you know. Manabe cannot get the minute from anybody else. #40
Noemi (sad): I know. Mind you come up. #41
Sayo (neutral): I shall see you later. #42
Noemi (neutral): Is that a time or a noise? #43
Sayo (blush): It is a time. #44

== the-piano
@bg dry-quarter sunset
@music low-quarter
@ambience crowd
In the evening we did the round, since it was Monday. Everyone we usually called on had gone down to the Low Quarter, so we went there. #45
They had been told to take what they could carry. They had swept the steps. #46
There were curtains up. Somebody had whitewashed a wall. They knew perfectly well what was going to happen to it at noon, and they'd done two coats. #47
Nagi: We're having our tea in our own kitchen! I've brought the cloth! We'll be out by six, so don't start! #48
Tamura: It's only the one night. We never said goodbye to it, you see, last time. We just ran. I left the supper things. #49
Tamura: I've washed them up. I know it's silly. I've put them all back in the rack. #599
Noemi (sad): It isn't silly, Mr Tamura. Will you keep your wireless on? #600
Tamura: Oh, I'll put it on at twelve, for you. I've only the one battery. #601
They'd brought down bedding, and lamps. After three days of digging they were so tired that they were walking into things. #50
Noemi went through it on the luggage rack, facing forwards for once, with her chin on my shoulder. #51
Noemi (neutral): Left. This is Net Lane, it's got a kink in it. Right at the pump. That's a short cut, behind the dairy, but there's a step down that you won't expect. #52
Itsuki: Why are you telling me? #53
Noemi (neutral): I'm not. I'm just enjoying being right. I had it all from slugs, and look, it's really here. #54
She was counting, too. I could feel her jaw going. #55
Noemi (sad): Three hundred and six. I wish they weren't quite so happy. Happy people sleep like pigs. #56
The last house in Cockle Lane had a fig tree by the gate, grey to the tips. #57
Mr Hirano had been put in the front room, on his own bedstead, with seven egg cups along the rail. #542
Hirano: Eh? Oh, it's you. That's my crack, in the ceiling. Fifty years I looked at that. She had the side by the wall. #58
Noemi (neutral): Who's fetching you in the morning? #59
Hirano: The Nagi boys, at five. You'll have to shout, I've taken my ears out. I never wore them in this room, and I'm not starting now. #60
Noemi (sad): Couldn't you keep one in? For me? As a trainer? #602
Hirano: I might hear that she's not there. #603
There was no answer to that, even from Noemi. She straightened the egg cups. #604
His hearing aids were in a saucer. Noemi looked at them for a while. #61
On the way back we passed the crossing. Somebody had dug out the hut, very neatly, and had swept that too. #62
A new orange cable ran from the foot of the mast, up the side of the embankment, to a post at the top. Koharu was sitting under the post, eating a rice ball. #63
Itsuki: You're sitting down. #64
Koharu (neutral): I'm trying it. Don't make a thing of it. #65
Koharu (neutral): Bell's working. Off a battery, from up here, in the dry. No key, it's just a big button, a dog could do it. And I've taken the switch out of the hut. #66
Koharu (angry): I've taken it out, and hit it with a hammer, and thrown it in the sea. So nobody needs to have any ideas. #67
Noemi (smile): It's a lovely button. #68
Koharu (sad): I'm not turning that crank till I hear it. I don't care what the minute is. I told Hatori. If there's one cat down there, the high street can swim. #69
She looked at me. She had been doing it since Sunday, in short bursts. #70
Koharu (sad): He says it was you. In the pit. #71
Itsuki: So I hear. Thank you. #72
Koharu (angry): Don't thank me. I don't even remember you. Were you worth it? #73
Noemi (neutral): He was a bit of a pain. #74
Koharu (neutral): Thought so. Well, stay up the tower, Mainland. I'm not doing it twice. #75
@hide koharu
A puff of hot wind came over the wall, and all down Dairy Street the new curtains lifted, and fell back. #76

== twenty-past-eleven
@bg radio-booth night
@music off
@ambience storm
The typhoon arrived at nine, all at once. #77
By eleven the tower was humming one low note, and the postcards were standing out from the egg boxes. The rain wasn't falling at all. It was just going past. #78
We had made toast. The siren tape was by the ladder, wound back and ready, with the recorder plugged into the wall. The alarm clock was set for ten to six. #79
Down in the Low Quarter the lamps had gone out one by one. It's very sheltered there. It's the most sheltered place on the island. #80
Noemi (neutral): I'm going to pay you now, in case we're busy later. One, I'm not at all worried. Two, this is a very well-built tower. #81
Itsuki: And three? #82
Noemi (sad): I haven't got any threes left. You've had them all. I'll have to start making them up. #83
Itsuki: You could do one that hasn't happened yet. #84
Noemi (smile): There was once a boy who lived to be ninety, and was a great nuisance about his feet. #85
@sfx thunder
@sfx power-down
@bg radio-booth dark
At eighteen minutes past eleven there was a blue flash from the direction of Gate Four, and the toaster died. #86
She lit her grandfather's lantern. We were quite calm. We had done this before, and the bicycle was already on its logbooks. #87
Up the hill, one building had come on again, dim and red. The Institute has a generator. #88
@sfx radio-tune
@ambience static
Then every loudspeaker on the wall crackled at once, on its last few volts, and so did the emergency set. #89
Daigo: Is it on? This is Manabe, I've just come up, she's here, she's all right. It's not noon. #90
Daigo: They had it wrong, it's speeded up. Tell them. Tell them what you told me. #543
@quote
Sayo: Gate Nine. Twenty-three fifty-five. #91
The loudspeakers sighed, and went out. #92
@ambience storm
@music falling-glass
It was twenty past. #93
Noemi (surprised): That's tonight. That's the one that's in thirty-five minutes. #94
She was at the tape recorder before I had got my mouth shut. She pressed the key. She pressed it again, and followed the flex along with her hand, to the wall. #95
Itsuki: The bicycle. #96
Noemi (sad): It'll do the little transmitter. It won't do the horn, that takes a kilowatt. You'd need two hundred of you. #97
Itsuki: Then the radio. #98
Noemi (sad): They're asleep. They've switched off, to save the batteries for my show. #99
That left the real siren, which runs off an air bottle, and the lever that she hadn't been able to touch for seven years. #100
Noemi (neutral): Right. That's all right. That's what you're for. Up you go, and I'll hold your legs. #101
I had my foot on the ladder. I'd like that remembered. It would have taken me a minute and a half, with the lacing. #102
But I had done the round that evening, and I can't help making lists. #103
Itsuki: It won't be enough. Not in this wind. Half of them will think it's the six o'clock one, and that they've got time to fold the blankets. #104
Itsuki: Somebody's got to go along the doors. Mr Hirano's got his ears in a saucer. #105
Noemi (surprised): Then somebody will. #106
Itsuki: Everyone's on the far side with the sandbags. We're three minutes away. There's nobody else nearer than fifteen. #107
Noemi (angry): Pull it first, and then go. #108
Itsuki: It has to be held. You told me, it's on a spring. It has to be held down for the whole time, or it stops. #109
One to stay and one to go. And she couldn't have run to the bottom of the stairs. #110
I saw her do the sum. I saw her do it again, looking for the place where it came out differently from last time. #111
Noemi (tearful): You said you'd be standing next to me. You said, "I'm not going to be anywhere else, am I?" #112
Noemi (tearful): If I pull it, somebody goes down the stairs. That's what it does. It's not a siren, it's a thing for making people go down the stairs. #113
@choice #114
* [-2] "I'll come back. I promise." #115
  Noemi (angry): Don't you promise. You're a horror for promises, I've heard the tape. #116
  Itsuki: I'll try to come back, then. #117
  Noemi (tearful): You meant to make me feel better. Get your torch. #118
* [+5] "I'm going now, before you pull it. So it isn't you." #119
  Noemi (surprised): What? #120
  Itsuki: Look. It's not even uncovered, and I'm on the stairs. You're not sending me. I'll be down there whatever you do. #121
  Itsuki: All it can do now is help. #122
  Noemi (tearful): That's the most underhand thing I ever heard. #123
  Itsuki: I've had tuition. #124
* [0] "You can do it. It was only a postcard's width." #125
  Noemi (sad): It's the same width as it always was. I've just been standing closer. #126
  Itsuki: Then stand closer still. #127
  Noemi (tearful): Oh, it's easy for lamps. #128
@end
She had started pulling things out of the coat and throwing them on the floor. #129
Out came the tuning fork, and the smaller coat. She got to the field set, and tore the label off with her teeth. #544
Itsuki: Dr Kuroda said— #130
Noemi (angry): You don't know the way. You've been round it once, in daylight, steering. You'll go down the step behind the dairy and lie there. #131
She stuck one bead behind my ear, and one behind her own. #132
Then she took out the flat thing in the towel, and stood it on the shelf with the logbooks. And she undid the rest of the buttons. #133
Noemi (sad): You're going to get wet. Put this on. #134
It was still warm. She did up the top one for me, and turned back the cuffs. #135
Then she picked the smaller coat up off the floor. It was yellow too, and still had the shop's ticket on. Her grandfather had bought it for her to grow into. #545
She very nearly had. #546
Noemi (tearful): I do want it back. I'm saying so now, so that there's no confusion. It's a loan. #136
@sfx door
@hide noemi
@bg wall-walk storm
@weather storm
I took the stairs four at a time. At the corner by the water tank I stopped, and swung the torch round toward the tower. #137
It was just where her grandfather had stopped. She had been wondering why for seven years. #590
I wasn't waiting for anyone to say anything. I wasn't changing hands, either. #138
You just want to see the window, that's all, with her in it. I must remember to tell her, I thought. #139

== the-lever
@bg dry-quarter storm
@weather storm
@ambience storm
@music off
I went down the embankment steps on my back, mostly, and got up in the top end of Dairy Street. It was twenty-three minutes past. #140
It was pitch black, and there wasn't a sound from the tower. #141
I hit the first door with the spanner. I had still got it; I've never been so glad of a bad conscience. #142
Itsuki: Get up! It's tonight! It's now! #143
Man: Wha'? 'S not six. There'd be the siren. #144
I reached up behind my ear, and pressed the bead. #145
@sfx dive
@weather off
@bg black
@ambience underwater
@synchro
  It wasn't like the pool. I went on standing in the street, with my arm up and the rain going down my neck. It all took about as long as a blink. #146
  @sfx tram-bell
  But there's a lot of room in a blink, if you know the conductor. #147
@depth 1
  @bg sea-tram shallows
  @music shallows
  All the lamps were swinging, and the sea was coming over the roof. The lever had been put in the middle of the aisle, where the pole usually is. #148
  She was standing in front of it in the smaller coat, with her fingers curved. The lies had come back, every one, and were crowding round her with advice. #149
  The twin said that it was really a job for the navy. The Bishop said that she had a sprained mind. The eels had counted, and made it only ten past. #150
  Noemi (smile): Hello, Caller. Shan't be a moment. We're just having a discussion. #151
  Itsuki: They won't get up without it. #152
  Noemi (neutral): No, but the man from Lisbon's got a very good idea. He says that if I don't pull it, then it isn't that night. It's just some other night, with weather. #153
  Noemi (sad): And you're only out for batteries. #154
  They all nodded. They had such kind faces. They'd been looking after her since she was eleven, and they had never once let her down. #155
  Itsuki: It's a good one. #156
  Noemi (sad): It's the best we've ever done. #157
  Itsuki: What's the time really? #158
  She looked at the eels, and they looked at their feet. #159
  Noemi (sad): Twenty-three minutes past, and fifty seconds. #160
  Noemi (neutral): Ladies and gentlemen, this car is being taken out of service. I'd like to thank you all for travelling with us. You've been a lovely crowd. #161
  There was a hurt silence. The eldest cormorant asked, with her eyes, who was going to see that she ate. #162
  Noemi (tearful): You can come back afterwards. For fun. It's only that I can't get my elbows out, with you all here. #163
  They filed off, on to the water, with their shawls over their heads. The Swiss shook hands. #164
  Then there was a girl in an empty tram, with nothing to say. #165
  She wound the ticket machine, and looked at what came out, and showed it to me. It didn't have a tide on it. It said, THE RING IS NOT GOING TO HOLD. #166
  Noemi (neutral): Well, that's true. Stand clear, please. #167
@depth 2
  @bg sea-tram shelf
  @music shelf
  The green water was up to the seats, and the lost property had floated out of its locker. The pipe went by, and the built-up shoe. #168
  She was wading after them with her skirt full, trying to get them all back in. The lever stood at the far end, up to its neck. #169
  Noemi (tearful): I'm coming. I'm just coming. I only need both hands, that's the trouble, and I've nowhere to put anything down. #170
  She had the cough under her chin, and the smell of the vest in her teeth. She had fifty small boys holding on to her by the hem. #171
  And there was a new lot, that I hadn't seen before, all with fresh labels. A dish of aubergine. A plan in three colours. A sandal print, in lead. #172
  Itsuki: Those are mine. #173
  Noemi (sad): I started on them when you got to the water tank. I thought I'd get ahead. #174
  Itsuki: I'm not lost yet. #175
  Noemi (tearful): You have to do it while it's fresh. I left it too late with his face. #176
  The night in the fog was getting away from her, and she made a grab, and dropped the egg. #177
  Itsuki: What does it say on the locker? About how long you keep things? #178
  Noemi (sad): Till called for. #179
  Itsuki: Well, I'm calling. It's what I'm for, it's the only thing you've ever called me. #180
  I held out the skirts of the raincoat. She stared at me. #181
  Then she tipped it all in, the aubergine and the Milky Way and the sixty seconds. It went into the pockets as if they had been made for it. #182
  Noemi (sad): What about his? #183
  Itsuki: I think they float. #184
  She lifted her chin. The jar bobbed away down the aisle, and out at the door, and we heard it clear its throat, once, quite cheerfully, going over a wave. #185
  She looked at her two hands. They were wrinkled from the water, and there was nothing in them at all. #186
  Noemi (surprised): So that's what they look like. I don't know what they're for, like this. #187
  Itsuki: Then put them on something. #188
@depth 3
  @bg sea-tram trench
  @music trench
  There was no storm. The stars were all in their places, above and below. She was kneeling on the back seat, eleven years old, with one boot on. #189
  Far out on the water a torch was going down a hill. It didn't dip. It went in long, stupid bounds, four stairs at a time. #190
  Noemi (sad): It's a different one. #191
  Itsuki: That's me. #192
  Noemi (sad): I know. You stopped at the tank. #193
  Itsuki: I was going to tell you about that. I know what it's for. #194
  She turned round. She had been waiting for seven years, and she didn't look as if she expected it to be good. #195
  Itsuki: It's the last place that you can see the window from. That's all it is. You think, I'll just have a look at her, and then I'll be able to go faster. #196
  Noemi (surprised): He wasn't waiting for me to call? #197
  Itsuki: I'd have been furious if you had called. I was busy. #198
  Noemi (tearful): He was just having a look. #199
  Itsuki: It works, too. I went much faster. #200
  She thought about it, and while she was thinking she got older. Her hands came out of the ends of her sleeves. #201
  Noemi (sad): I've been down here the whole time, you know. She goes up and does the voices, and I watch the torch. Somebody had to, in case it turned round. #202
  Itsuki: It did turn round. #203
  Noemi (sad): Yes. I suppose it did. Every time. #204
  She climbed down off the seat. She walked up the whole length of the car, and stopped in front of the cab, with the yellow line lying across her toes. #205
  Noemi (neutral): I'm not going to open this. Not even now. I thought I might, but I'm not. #206
  Itsuki: I wasn't going to ask. #207
  Noemi (smile): No. That's why you got so far in. #208
  She reached up instead, through the roof, as you can in such places, and took hold of the pole that had been hanging off the wire since before I knew her. #209
  Noemi (neutral): There's going to be a spark. Shut your eyes, and when you open them, knock. #210
@end
@bg tower-roof storm
@weather storm
@ambience storm
@music off
@hide all
I saw the next part from both ends. I was in Dairy Street, with my arm up. #211
And I was on a lead roof, with a shop ticket whipping my neck, and the canvas going away over the sea. #547
She looked all the way round first, at every gate, one to twelve. #212
@music gate-nine
@cg lever #213
There was no gap. She didn't even notice it go. #591
The grip was wet, and narrower than she remembered. It had been worn to the shape of a bigger hand, and there was room in it for both of hers. #214
She gave it her whole weight, and didn't think about after. #215
@sfx siren
@shake
It was twenty-four minutes past eleven. #216
It started below hearing, in the knees. It came up through the note that I knew from the tape, and past the place where the frog was, and kept on going. #217
There was another note on top, thin and clear and enormous. The rain seemed to stop and let it by. #218
They'll have heard it in Norway. #219

== street-by-street
@bg dry-quarter storm
@weather storm
@ambience storm
@music gate-nine
The door in front of me opened so fast that I nearly knocked on the man's face. #220
Man: That's not the tape. #221
Itsuki: No. Five to twelve. Leave everything, and do the house on each side as you go. #222
Noemi: Good. That's Dairy Street doing itself. Straight on, twenty steps, and left at the pump. #223
She was just behind my eyes, a little to one side, with her feet off the ground. She sounded as if she were lying in a hammock. #224
Noemi: Good evening, and welcome to Net Lane. Nine houses slept in, twenty-two people. Number three's got a dog and number ten will want to bring the piano. #225
@sfx knock
Itsuki: Out! Now! Up the steps! Not the piano! #226
Woman: It was my mother's! #227
Noemi: Her mother hated it. It's in a card about moths. #228
Itsuki: Your mother hated it! #229
Woman: She did, didn't she? Come on, Kenta. #230
Noemi: Kink coming. Now right. Here's the step that you won't expect. #231
I expected it. #232
I have never been good at anything the way I was good at that. #233
I ran flat out, in the pitch dark, through a place that I had no memory of, and never touched a wall. #548
She gave me every corner a second before I needed it. #234
She gave me who was deaf, and who was proud, and who would go back for the cat, and where the cat would be. #549
Seven years of slugs and gutters and bad knees. She had thought that she was just keeping them company. #235
Nagi: WE'RE UP! We're up! Where are my boys? They're meant to get Hirano! #236
Noemi: They're at Gate Three with the sandbags. Don't tell her that, she'll go herself. #237
I had my mouth open to say that they'd already got him. #238
Itsuki: They're not here. I'm getting him. I need you on the steps, counting, because you're the only one they'll hear. It's three hundred and six. #239
Nagi: You are NOT going down there! Not you! Not after all we— I'll sit on you! #240
Itsuki: Mrs Nagi, I'm asking you. #241
The torch was full in her face. I saw what it took. It was a good deal more than the seven years had. #242
Nagi: THREE HUNDRED AND SIX! And you make seven! ONE! TWO! GET ALONG, TAMURA! #243
Noemi: That was the truth. You want to be careful, it's habit-forming. Eleven thirty-six. Chapel Row. #244
@sfx knock
Noemi: Number two's the Widow. She won't come without the cardigan, and it's airing on the back of the door. #570
Itsuki: I've got him, madam. He's over my arm. #571
Woman: Mind his buttons! #572
Noemi: Four is Bad Knee. Don't offer him a hand, he'll go back to bed to spite you. Tell him that it's a race. #573
Itsuki: Mr Goto! The Widow's got ten metres on you! #574
Examiner: Has she, by God? #575
Noemi: Six is empty. Eight's got her brother staying, to help dig, and he won't answer. Listen at the letter box. #576
Itsuki: There's somebody breathing. #577
Man: I'm coming, Itsuki. I'm only looking for my rake. #578
Behind me the lamps were coming on, and joining up, and flowing toward the embankment. Ahead it was still dark, and downhill. #245
Something heavy and wet fell on me, and then another. It was the tops of the waves, coming over the wall from thirty metres away. #246
The street had begun to run. It was over my ankles, and it was pulling. #247
Noemi: What number are you at? #248
Itsuki: Nine. #249
Noemi: It's only ankle deep. #250
Itsuki: It really is. #251
Noemi: I know, isn't it annoying? The one time. Oyster Yard, four houses, then it's just Cockle Lane. Eleven forty-one. #252
I could feel her arms. They had gone past hurting, and she was hanging from them as she might from two ropes. #253
@echo slate noemi
  @bg tower-roof storm
  @show noemi tearful
  The spring was stronger than she was, and had been winning since half past. She had hooked one knee round the post. #254
  She wasn't praying, or being brave. She was writing her name, in her head, the way he had done it, every stroke, with a nail. #255
  Each time she got to the end she put the full stop, and hung on for that, and began again. #256
@end
At eleven forty-four I went in under the fig tree, and through the door without using it. #257
Mr Hirano was lying on his back with his hands folded, smiling, and the bed was just beginning to turn round. #258
I put his ears in for him. #259
Hirano: Oh, no. Not again. Is that you, Tatsuo? #260
Itsuki: It's only the coat. #261
Hirano: Leave me, lad. I'm too heavy. #262
Itsuki: Yes. #263
He weighed about as much as a deckchair. He insisted on the egg cups. #264

== cockle-lane
@bg dry-quarter storm
@weather storm
@ambience storm
@music falling-glass
When we came out it was up to my thighs, and the torch lasted for three steps. #265
Noemi: Never mind it. You don't need it. Wall on your left hand, forty paces, then the crossing. Then it's just the long steps, and you're done. Eleven forty-seven. #266
It's ten minutes from the crossing to the top of the embankment, for a lame man. I had been thinking of it as about three, for me. #267
I hadn't been thinking of it with a passenger, against a river. #268
@sfx siren
Overhead, the siren coughed, and sagged, and slid all the way down through its notes, and stopped. #269
Noemi: That's the bottle. I didn't let go. I'd like that in the log, it ran out. #270
Itsuki: It's all right. They're all up. #271
Noemi: So I've got both hands free now. For you. #272
Something touched my shoulder, and it was the mast. Next to it there was a blacker piece of black, with a doorway in it. #273
I stopped to hitch him higher. That was all that I stopped for. #274
But I stood where another person had stood, at the same time of night, and looked at the same steps. #550
They did look a very long way off. I saw just how it had been. It wasn't despair or anything like that, it was only arithmetic. #275
Hirano: She's taken the switch out, lad. #276
Itsuki: I know. I was just paying my respects. #277
@sfx splash
@shake
That was when a piece of the sea about the size of a bus came over Gate Nine, and down Dairy Street, and found us. #278
@bg black
@weather off
@ambience underwater
@music off
I kept hold of his legs. I've been told so, and there were bruises to prove it. #279
But I didn't know which way up we were, or how old I was. It was dark, and it slopped, and there was a lid on it. #280
I had never had that memory. It was the valve pit, and none of the three had been down there to see it. #281
It had been in my body all along, with no picture. It was what I had been measuring everything against. #551
This was ten. #282
@sfx heartbeat
And I felt her take hold. #283
She had me by the memory, and she pulled. #284
Every thread that ran from me to her came taut at once, all those small boys, and behind them, tangled in their roots, everything else. #552
The wasps began to lift. The fog did, and the fireworks. I felt the sixty seconds start to tear along one side. #285
Noemi: I've got you. I've got you, I've got you, I won't let go, I'll never— #286
It doesn't work on bodies. She was hauling with all her strength to get me out of the water, and all that was coming was the summer. #287
My head came up into the air, against something striped. I had about one breath, and I could spend it how I liked. #288
@choice #289
* [0] "Let go! Noemi, you've got to let go!" #290
  Noemi: I can't! I don't know how! #291
  But she heard. I felt her try, one finger at a time, and each one she lifted made the others grip. #292
* [-2] "Hold on to me!" #293
  It's what anybody would say. It was out before I had thought. #294
  Noemi: I am! I am! #295
  And she did. Something small came away, with a sound like a button. I think it was a melon. #296
* [+5] "A squid goes into a..." #297
  Noemi: Don't. Don't you dare. Not that one. #298
  Itsuki: Ask me at the top. #299
  There was a kind of hiccup, behind my eyes. It's very hard to laugh and clench at the same time. The threads went slack by about a hair. #300
@end
@bg dry-quarter storm
@weather storm
@ambience storm
@music gate-nine
The wave went on down to the bottom of the quarter, and left us wrapped round the mast. #301
Hirano: I've lost the third year. The one with the chip. #302
Noemi: Eleven fifty. Oh, Caller, eleven fifty. I can't see you. I can't see anything, it's all gone white, I've lost which way you're facing. #303
So had I. There were four streets out of that crossing, and three of them went down. #304
Noemi: I can't do it if I don't know where you're pointing. Tell me something. Anything, a doorknob. #305
There wasn't anything. There was water, and noise. There was something digging into my chest, under the coat, on a string. #306
It had a pea in it. I blew until I saw colours. #307
I don't suppose that it carried fifty metres. But there was someone at the top of the long steps who had bought it, and had been listening for it since July. #308
Oda: THERE! HE'S THERE! THAT'S MY WHISTLE! #309
And then they all began. It was the same sound that I had heard from the tower, on the night of the stars. Short, short, long. #310
Crowd: ITSUKI! ITSUKI! ITSUKI! #311
Three hundred people, who'd had a week's practice. It came from behind my right shoulder. I had been about to set off in exactly the wrong direction. #312
I turned round until it was in front of me, and walked up my own name. #313
Noemi: That's it. That's Dairy Street, I've got you, I mean I haven't, I mean I know where you are. Thirty paces. Twenty. There's a rail. #314
Noemi: Fifty-two steps. It's nothing, it's not even as far as the last wasps. #315
At the tenth I was out of the water. At the thirtieth my legs sent word that they had done what they could. #316
Noemi: Eleven fifty-three. What's the matter? Why have you stopped? #317
@choice #318
* [+5] "Do the race." #319
  She didn't need telling twice. #320
  Noemi: And it's Old Needle! He's last, he's never been so far back, he's riding some sort of donkey! But he's seen the Bishop! #321
  Hirano: Where? Where is he? Get on, you brute! #322
  He actually used his heels. I've never been so insulted, or gone up anything so fast. #323
* [-2] "Tell Koharu not to wait for the bell." #324
  Noemi: No. #325
  Itsuki: It's the whole high street. #326
  Noemi: I haven't got a line to her, and if I had I'd eat it. You don't get to be him. We've had one. Climb. #327
  I climbed. She had tightened again, and I went up with it dragging at me. #328
* [0] "Just getting my breath." #329
  Noemi: You can have it afterwards. I'll keep it for you. Left foot. #330
  Itsuki: Which is that? #331
  Noemi: The one you write with. Now the other. Now go on doing that. #332
@end
Hands came down out of the dark, dozens of them, and lifted Mr Hirano off me. #333
Nagi: THREE HUNDRED AND SIX! #334
They had left a lane to the post. Any of them could have pressed it. They were all standing round it with their hands behind their backs. #335
Nagi: AND SEVEN! #336
@bg wall-walk storm
It was a big button. A dog could have done it. #337
@sfx crossing-bell
It was five to twelve, and it was rung from the embankment. #338
@sfx crank
Across the way was the small lit window of the crank room. Koharu had already begun to move. She didn't have to jump for the handle now. #339
@sfx gate-groan
@shake
Gate Nine opened, and the top of the sea came off, and went in. #340
It took the dairy, and the whitewash, and the curtains. It took the piano, which said something. It took a skylight with a rocket on it, or a carrot. #341
All round the Ring the water stood level with the very lip of the wall, trembling. #342
Then it went down by the thickness of a biscuit. #343

== slack
@bg wall-walk moon
@music off
@ambience sea
At eight minutes past twelve the wind stopped, as though it had been switched off, and a hole came over with the full moon in it. #344
People say that the eye is eerie. I thought it was rather tactful. #345
I was lying on my back on the embankment. Somebody had put a hat on me. Nobody was saying anything; they were all looking at where their kitchens had been. #346
The bead was still behind my ear. #347
Noemi: Caller? #348
Itsuki: Here. #349
Noemi: I'm late for the show. I've never been late. I can't get down the ladder, my arms have gone. #350
Itsuki: They'll understand. #351
@music nineteen-minutes
Noemi: There's something else. I can't get it to shut. The link. #352
Noemi: I pulled too much, when you went under. They've all come loose, all the threads, they're just lying in my hand. #353
Noemi: If I take the bead off, they'll go one way or the other. #553
I could feel it. It didn't hurt. It was like a milk tooth on its last string, that you can turn right round with your tongue. #354
The boy in those memories was hers; he'd been hers since the twentieth. #355
But he had been in me for seven years, and this summer had grown up through him like grass through a bicycle. #554
Noemi: She said, if it goes gently. #356
Itsuki: That's what she said. #357
Noemi: I'd have to just open my hand and let it slide, and not catch at anything. Whatever I saw going by. And trust that it'd stay with you of its own accord. #358
Noemi: And if I flinch, I'll get the whole summer too. You'll wake up in a hat, wondering who we all are. #359
Itsuki: We could leave it on. #360
Noemi: The battery's the size of a lentil. We've got until about the end of slack. #361
Below us the Low Quarter had filled to the brim, and was lying perfectly still, with the moon in it. Nothing was being taken anywhere. #362
I got my sandals off, with my toes. #363
Noemi: What are you doing? #364
Itsuki: It's slack water. #365
There was a pause, and a distant struggle, and I felt cold lead under two bare feet that weren't mine. #366
@echo whistle noemi
  @bg tower-roof night
  @show noemi sad
  Once before, everything had been going by, and she'd been very good, and her hand had shut by itself. #367
  She still had it. It lay at the bottom of all this like the stone in a plum, one afternoon long, with a hiccup in it. #368
  It was the only evidence that she had about what her hand would do. She looked at the hand. It had done it once. #369
@end
Noemi: Say something that I can keep. In case. No, don't, I'll only grab it. Say something that I won't want. #370
@choice #371
* [-2] "If I forget you, I don't think I could bear it." #372
  Noemi: Oh, don't. Oh, that's a lovely one. What did you want to go and say that for? #373
  I felt her fingers curl toward it. #374
  Itsuki: Sorry. #375
  Noemi: You would, though. That's what's so awful. You'd bear it beautifully. #376
* [0] "The boiling point of nitrogen is very low." #377
  Noemi: That's no good. That's one of mine, it's got sentimental value. #378
  Itsuki: Item eighteen is a clamp. #379
  Noemi: So has that. It's hopeless. You've been all over everything. #380
* [+5] "I'd only come up the stairs again." #381
  Noemi: You don't know that. #382
  Itsuki: I've done it twice. I did it when I was five, and then I was completely rubbed out, and I did it again in July. With wasps. #383
  Itsuki: So you needn't be careful. It's not the only one there is. #384
  She didn't answer. But something that had been clenched for so long that I had taken it for part of the furniture eased, a little, and lay there. #385
@end
Noemi: You never told me. At the top. What the squid goes into. #386
Itsuki: I've no idea. It's not in any of yours? #387
Noemi: You'd been saving it. You said that it was the best one you had ever heard. #388
Itsuki: Then it's gone. #389
Noemi: Doesn't that drive you mad? #390
@choice #391
* [0] "We could write in to somebody. It must be in a book." #392
  Noemi: It'd be about ink. They always are. I don't think I could stand it, after all this, if it was about ink. #393
  Itsuki: No. #394
  Noemi: I shall go on wondering. It'll be something to do with my hands. #395
* [+5] "No. I like him where he is, just going in." #396
  Noemi: With the door swinging. #397
  Itsuki: He's got his whole evening ahead of him. #398
  Noemi: And we don't follow. We just let him go in, and we stay out here, and it's still a good joke. #399
  She tried that over, once or twice, and it bore her weight. #400
* [-2] "Make up an ending. Then we'll have all of it." #401
  Noemi: All of it. Yes. We ought to have all of it, oughtn't we? It's not right, there being bits missing. #402
  She tried a bank, and a barber's, and a monastery. None of them would do. She was still rummaging, faster and faster, when the boats began to swing. #403
@end
Out on the water the moon had started to wrinkle. The far wall of the eye was coming up over Gate Three, white and very high. #404
The bead gave a small, apologetic tick. #405
Noemi: That's the tide. Well. This has been Slack Water. #406
Noemi: Here goes, then. Here it all goes. #407
@music off
@bg black
@ambience underwater
@finale
@ending all-clear #408
  @bg sea-tram trench
  @music trench
  The tram stood at a long platform with all its doors open, and she stood by the step with her hands behind her back. #409
  The boys went first. #410
  They got on two by two, with their kites and crowns, and as each one passed her his thread came out of me, like a stitch after ten days. #555
  At the top of the step, one by one, they turned round. I saw what I had looked like. I had a scab on my chin. #411
  Then came the summer, dragged along behind by the roots, bumping over the boards. The aubergine. The fish steps. A girl with a key in her hair. #412
  They went right past her feet. She could have had any of them by bending her knees. #413
  She looked straight ahead, with the tears running into her collar. The kiss caught on her boot, all sixty seconds of it, and hung there. #414
  She lifted the boot. #415
  And it all slowed, and stopped, and lay there on the platform. #416
  Then the roots slid out of it, clean, and it stayed with me. It had been standing on its own legs the whole time. #556
  @sfx tram-bell
  She rang the bell once, which means stop, and hadn't ever been used. #417
  @bg wall-walk moon
  @ambience sea
  @music off
  The bead dropped out from behind my ear, and rolled away down the bank. #418
  Oda (sad): He's opened his eyes. Don't crowd him. Do you know who I am? #419
  Itsuki: Rule twenty. I went out early and didn't say. #420
  Oda (angry): You wicked, wicked boy. #421
  @hide oda
  I asked if anybody had a radio, and was offered ninety. #422
  There was only hiss. Then a creak, and a whirr, and a sound of somebody with no arms getting on to a bicycle. #423
  @sfx radio-tune
  Noemi: This is. Slack Water. Sorry we're late. Oh, this is horrible. How did he do. Nineteen minutes. #424
  Noemi: The Ring is holding. That's the all clear. And if there's a boy there. In my coat. Would somebody ask him. What's on the sixtieth stair. #425
  Mrs Nagi asked me. Then she turned to face the tower, and filled her lungs. #426
  Nagi: HE SAYS, "OH COME ON"! #427
  The whirring stopped. The station went off the air, from the presenter's having fallen off it. #428
  Just before it faded, very small, not into the microphone at all, I heard her use a name. #429
  @date 3 September
  @bg pier noon
  @music september
  @ambience sea
  The first ferry came on Thursday, with the sandbags. #430
  It also had my father on it, who had been put ashore by helicopter at the company's expense. #431
  He stood at the top of the plank, looking at the island, and couldn't get his feet to go. #557
  Mrs Oda went up and fetched him down by the sleeve. She had brought the aubergine with her, and a fork. #432
  Behind him was the same small, tired inspector, holding a long envelope. The Director was waiting on the pier in his good suit, with a toothbrush. #433
  Inspector: Mr Hatori, I have your confession. I'm afraid that there's a difficulty. I've had two thousand three hundred others. #434
  Hatori (surprised): I beg your pardon? #435
  Inspector: They came on postcards. Everybody on the island seems to have opened that gate. There's one here from a crab. #436
  Hatori (sad): That is most irregular. #437
  Inspector: Yes. I think I shall have to find that it failed. #438
  @hide hatori
  I asked Noemi whether that wasn't just the Quiet all over again. She said no, it was the Racket, and that everybody concerned had been asked. #439
  They'd put me in the pool the day before, to see what was left. It hung there in figures a metre high: 66.6. #440
  Sayo said that it was still absurd, and that I was not to become unbearable. #441
  She said it on the eighty-eighth stair, with a stitch. She comes on Tuesdays, and brings pins. #558
  Koharu comes too, and complains about the ladder. They don't remember me, since I've still got their memories, and we have agreed to leave it so for now. #442
  Noemi's telling them. She does one a night, from the shoebox, with the backgrounds put in. #443
  They interrupt a good deal, to say that they would never have said that. #559
  @date 29 September
  @bg tower-roof dawn
  @ambience sea
  There's a school on Okinose, it turns out, with a gap in the register just my size. My father has been looking at a boat. We got the putty out with a spoon. #444
  I'm not much of a diver now. I have to hunt about for the ticket like anybody else, and last week I was four centimetres out. #445
  I've never enjoyed anything so much. #560
  Mrs Oda has ironed all the photographs. The crease won't come out, so I have a white line down one side of me in every shop on the island. #579
  Oda: It's slimming. Shoes. #580
  Itsuki: I'm still livid, you know. #581
  Oda: I know you are. You can be livid and lay the table. There's mushrooms in it, and you can pick them out yourself. #582
  I pay on the tram now. The conductor had to be given a moment, the first time, and then he told me that I was ten short. #583
  The pumps are going again. They say the spring, this time, and that the piano may dry. Nobody is hoping so. #446
  On the last Tuesday of the month we stayed up after the show, to oil the lever. She does it with a rag. #447
  The big coat was downstairs, on the nail. She wears her own now, and is gradually getting the pockets up to strength. #448
  Noemi (neutral): I've been going through the accounts. You haven't been paid since August. #449
  Itsuki: I didn't like to mention it. #450
  Noemi (neutral): I've been finding them hard to come by. I open my mouth, and it's just what happened. Dr Kuroda says that it may clear up. #451
  Noemi (neutral): I can do you two. The moon's a hole. I was raised by cormorants. #452
  Itsuki: And the third's the true one. #453
  Noemi (blush): That was a temporary arrangement. #454
  Itsuki: It's custom and practice. I've been on to the union. #455
  She folded the rag in half, and in half again, and then noticed what she was doing, and shook it out. #456
  Noemi (blush): Three. I love you, Itsuki. There. It's got no finish on it at all. #457
  Itsuki: I love you too. I haven't got a funny one. #592
  Noemi (blush): No. It's horrid, isn't it? Say it again, I was listening to my own. #593
  I wrote it down with the rest of my wages. Then I turned back to where they began, where I'd never been able to think of a heading, and put her name. #458
  Then I gave her the paper bag that I had been carrying about since the shops opened on the fourth. #459
  Noemi (surprised): What's this? #460
  Noemi (surprised): It's batteries. #461
  Itsuki: Sorry I was so long. There was a queue. #462
  It took her a second. They were the little thin ones. She tipped them out into her palm, and stirred them with a finger. #463
  Noemi (tearful): You said you'd only be five minutes. Your dinner's ruined. #464
  @cg all-clear #465
  The sun came up out of the sea, on the other side of the wall, where it belongs. All twelve gates went pink. Somewhere below us a tram was thinking about it. #466
  We had our old places at the rail. She had her eyes wide open, and hold of my elbow, and she wasn't saying anything, and went on not saying it. #467
  I wasn't thinking of coins. I wasn't thinking of anything. I was only breathing out, through a face that happened to be that shape. #468
  @sfx whistle-new
  It was about five notes. Two of them were the same, and one was mostly spit. #469
  Noemi: What was that? #470
  Itsuki: I don't know. #471
  Noemi: That's not how it goes. That's not how anything goes. Who taught you that? #472
  Itsuki: Nobody. #473
  She had turned right round, and was looking at me as if I had just got off a boat. #474
  Noemi: It's dreadful. It's the worst I ever heard. Do it again. #475
  I've got that one by heart now. I take it out most nights, to get to sleep. #476
  There's the rail, and the pink gates, and a girl with her mouth open and her hair all over the place. #561
  I'm not in it anywhere. #477
  I've looked and looked. It's just what I saw. #478
@ending long-wave #479
  @bg sea-tram trench
  @music trench
  The tram stood at a long platform with its doors open. She stood by the step, and she had put her hands in her armpits, to be safe. #480
  The boys got on, with their kites and crowns, and each one drew his thread out of me as he went. It didn't hurt. She was doing it beautifully. #481
  Behind them came the summer, bumping along by the roots. She let the aubergine go by. She let the fog go by, and the fireworks, and the lantern. #482
  It was all slowing down. It was going to stay. #483
  The last thing was nothing much. It was somebody stopping on the sixtieth stair, out of breath, and laughing at a notice that he had already read. #484
  It wobbled, at the edge of the platform, over the water. It would very likely have been all right. #485
  Noemi (surprised): Oh, mind— #486
  It was only one hand, and only for a moment. It's what anyone would do for a cup. #487
  But it was all on the one string, and the whole summer went to her. #488
  I remember her face, with her arms full. #489
  I remember thinking that I must tell her it didn't matter, and that I'd have done the same, and what a nice face it was. #562
  I wondered whose. #490
  @bg black
  @music off
  @ambience off
  @hide noemi
  I say that I remember. I should explain about that. #491
  @date 3 September
  @bg pier noon
  @ambience sea
  @music ferry-weather
  What I actually have is being sick on a ferry, on the first of July, and then being helped on to the same ferry, facing the other way, with a tan. #492
  They told me that I'd had a summer job, and a bang on the head. #493
  They said I had been very useful in a storm. A doctor said "Sixty-six point six", and that I would do. #563
  My father had come to fetch me. He seemed to know everybody. #494
  He talked the whole time, about a boat and a cleat, and I thought that he must have had a bang as well. #564
  The entire town came down to the pier. They all called me by my name, and told me things that I had done when I was four. Nobody pretended anything. #495
  They told me about her, too. They were very clear. They said that they'd had enough of the other thing. #496
  But it's like being told that you were once very good at Portuguese. #497
  She was at the end, by a bollard, in a big yellow coat. She looked as if she hadn't slept, or had never done anything else. #498
  Noemi (neutral): Hello. I'm the one they've been telling you about. You needn't do a face. #499
  Itsuki: I'm sorry. I'm told that we were— #500
  Noemi (neutral): We were. I've got it all, it's quite safe. I've got both sides. I know what you thought about my feet. #501
  Noemi (sad): I took it. I didn't mean to, but I did. I wanted to say so myself, the right way round. #502
  Itsuki: You could tell it to me. #503
  Noemi (sad): I could. I'm very good. You'd be in love with me by Sunday, and you would never know if it was you or the way I told it. #504
  Itsuki: Don't I get asked? #584
  Noemi (surprised): Oh. That's stayed in, has it? #585
  Noemi (sad): Yes. You do. It's yours, and it's in a box, and you can have it whenever you say. Today, if you like. Would you like it today? #586
  I thought about it honestly. It would have been like putting on a dead man's warm shoes. #587
  Itsuki: Not today. #588
  Noemi (tearful): No. That's what he'd have said. That's what you would, I mean. Well done. #589
  Noemi (smile): Then I'm going to do something that I've never tried. It's a very good ferry. #505
  She held out a sleeve, and I shook it. There was a hand in there. It held on quite hard, and then I felt it open, one finger after another, all the way. #506
  @sfx ferry-horn
  I looked back from the rail. She had both arms out from her sides, with the fingers spread, like someone drying her nails. #507
  @hide noemi
  @date 14 November
  @bg black
  @ambience off
  @music september
  We're moving back in the spring, when the lease is up. In the meantime there's the flat, and the tyre warehouse, and school. #508
  I'm all right. I seem to be better than I was, in fact, though I can't find the reason. #509
  I have baths. Someone at school told a lie the other day, and I gave him a note on it. #565
  My notebook had gone in the sea. All that I had in my pockets was a spanner, a whistle with a pea, and a radio with a knitting needle stuck in it. #510
  It didn't get anything. I'd been meaning to throw it out. #511
  But I kept waking at five to twelve, with a feeling that I had left something on. #512
  And one night in November, when it was very cold and clear, I took it up on the roof. #566
  They say that signals go further in the winter. They bounce off something. I turned slowly round, with the needle held out, feeling a fool. #513
  @sfx radio-tune
  @ambience static
  @cg long-wave #514
  It was south, and a bit east. It was about as loud as a moth. #515
  Noemi: —is holding, and you should all be asleep. We're on long wave now as well, thanks to the Spanner, for no reason. #516
  Noemi: It's just in case there's anybody a long way off. #567
  Noemi: Decimal Point's here, and says that it's a waste of current. Say hello. She's nodding. #517
  I knew who it was, of course. I'd been introduced. I had thought of her as a sad girl on a pier, to whom I owed something that I couldn't pay. #518
  Nobody had mentioned that she was funny. #519
  She did a man's knee. She did some horoscopes that seemed to be mainly about vans. She never said a word about me, or any summer, and I listened for it. #520
  There was a serial, about a girl who keeps a lost property office, and is learning to leave the door on the latch. It wasn't very frightening. #521
  I found that I was sitting on the tank, in my pyjamas, in a frost, grinning. #522
  I thought that the middle was a bit slow, and that she could do with a producer. #568
  Noemi: Good night, each of you. That's one apiece. #523
  @sfx whistle
  And then she must have thought that the microphone was off. #524
  It didn't bring anything back. I want to be accurate about this. It was a tune I had never heard, whistled by a stranger, two hundred kilometres away. #525
  It was entirely new, and it went through me like a dropped tray. #526
  I listened for nine nights, to be sure that it was me. Then I went to the station bookstall, and bought a view of the tyre warehouse. #527
  @sfx paper
  Postcard: Dear Slack Water. You don't know me, or rather it's the other way about. I am a new listener. I have a note on the serial. Who sweeps up? #528
  Postcard: P.S. I shall be in your area from March. I am told that there are stairs. Please don't tell me how many, I would like to count. Yours, Caller. #529
  I don't know why I put that. It just seemed to be what one's called. #530
  It takes four days, with the ferry. On the fifth night I went up with a blanket. #531
  Noemi: Postcards. There's one here from inland. It's got a picture of some tyres. It says, "Dear Slack Water, you don't..." #532
  The hiss went on, and on. I held the needle as still as I could. #533
  Forty seconds. Fifty. I had started counting, I couldn't tell you why. #534
  At sixty there was a click, and a man began to sing about a lighthouse. #535
  Then the record was snatched off, with a dreadful scratch. She had been crying, and wasn't troubling to hide it, and I have never heard anyone so cheerful. #594
  Noemi: Sorry, everybody. Hello, Caller. It's a very good question, and you'd better come and ask it. Mind the wasps. #595
  I counted them in March. At the sixtieth I stopped to read a notice, and laughed, and somebody a long way up dropped a cup. #596
  @cg off
  @bg black
  @ambience off
  She did tell me, in the end, because I asked. That's how I come to have all this. #536
  It was a good while later. I'd had another summer with her by then, all my own, and had already fallen in love with her without assistance. #569
  It came in a shoebox. She swears that it's just as it happened, my side and all, and that she hasn't improved it anywhere. #537
  I expect there wasn't really a cat in that barrel. #538
  But I've left it in. #539
@end

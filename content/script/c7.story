@ids 547
@title The Quiet #1
@recap Itsuki collapsed, and woke to learn that the town had sworn never to speak of him, to keep him alive. The mended tape gave Noemi her reason, and showed that only the dives ever did him harm. #2

== long-range
@date 19 August
@bg radio-booth day
@music slack-water
@ambience hum
@sfx paper
Postcard: Dear Slack Water. My knee says there is something big on the way. It has not been like this since you know when. Please tell it to stop. Bad Knee. #3
I knew now that every dive took some of my childhood and gave it to Noemi. I dived on Monday anyway, and said nothing, and lost a snowman. #4
I know that it was a snowman because I had it back by half past one that night, with a carrot. I laughed in the right places. She watched me laugh. #5
We were being lovely to each other. I brought her things, and she saved me the ends of loaves. Neither of us made any sudden movements. #6
If I told her that I knew, she would have to stop, and they'd give me to Koharu or Sayo, and I would lose it all to somebody who didn't even write it down. #7
That was my reason. I had others, if that one wore out. #8
The real one was her face, when she came up with a new piece of him, in the second before she remembered to be sorry. #9
Noemi (neutral): A hundred and seventy-four. Wind. #10
Itsuki: Wind. #11
Noemi (neutral): Thirty to go. We'll have it by the weekend. You've put that label on your thumb. #12
Itsuki: It's where I want it. #13
I had started to make small mistakes. It turns out that you lean on those old things more than you'd think. I'd go to peel an egg, and find nobody had shown me. #14
@sfx knock
Nobody ever knocked. We both looked at the hammock, to see if there was time to put anything in it. #15
Hatori (neutral): There are no wasps. I have known that for some years. May I sit down? #16
He took the cormorant's chair. Two hundred pieces of stolen evidence were hanging round his head, and he moved one aside in order to see us. #17
Hatori (neutral): I have not noticed these. Item. The disturbance to the south has been given a name. #18
Hatori (neutral): Item. The Board would like to know where it will be on the thirty-first. That is eleven days out. The Sounder is rated for four. #19
Noemi (neutral): Then the Board will have to have a surprise. #20
Hatori (sad): It can be done, with a long enough dive and a high enough rate. They have worked it out. It comes to forty minutes, tomorrow at ten. #21
@music off
Noemi (surprised): Forty. #22
Noemi (angry): We do four. I can only just do four. Tell them that I've died. #23
Hatori (sad): I have told them what I think it will do. I used the word "kill". They thanked me for my interest. #24
Hatori (neutral): The diver may refuse. It is the only box left on the form. I have taken the liberty of ticking it, and it wants only his initials. #25
@sfx paper
He had brought his own pen, with the cap already off. #26
Itsuki: What happens if nobody does it? #27
Hatori (neutral): We shall know on the twenty-seventh, in the ordinary way. #28
Itsuki: And if it's coming here? Is four days enough? #29
Hatori (neutral): That is not a matter for summer staff. #30
Itsuki: To get sandbags over, and more pumps. To get the clinic moved upstairs. #31
Hatori (sad): The Board requires ten days' notice for sandbags. #32
Itsuki: Who can't be moved in four days? #525
Hatori (neutral): I do not see that that bears on— #526
Itsuki: Sir. #527
Hatori (sad): Mrs Kanda. Two on dialysis. And one patient whose apparatus takes a week to set up elsewhere, and has to come from the mainland. #528
Hatori (sad): You are not to consider her. I have considered her, all last night, and I have still ticked the box. #529
He had ticked it so hard that it had a dent round it. I didn't know then what it had cost him, but I could see that he hadn't been to bed. #530
Noemi (angry): Caller, sign it. Sign it, and I'll never ask you for anything again. I'll do you four a night. I'll tell you what's in the left-hand pocket. #33
She had come round behind him and was making enormous faces at me. She still thought that I didn't know what it was I'd be spending. #34
@choice #35
* [0] "It's only lying down. It's my one talent." #36
  Noemi (angry): It isn't funny. Why does nobody ever know when it isn't funny? #37
  Itsuki: We've had a confusing example set. #38
  Noemi (sad): Yes. I suppose I've had that coming. #39
* [+5] "You'd better get in some more postcards." #40
  She stopped with her face half made. #41
  Noemi (surprised): What for? #42
  Itsuki: The gas board. I should think they'll be wanting quite a long letter. #43
  I watched it go in. She looked at the shoebox, and at the notebook in my pocket, and at me. #44
  Noemi (tearful): How long have you— #45
  Itsuki: You put in the butter. Nobody's ever taken so much trouble over anything of mine. #46
* [-2] "You don't get a say. It's my head." #47
  Noemi (surprised): It's my tram. #48
  Itsuki: Then drive it. #49
  I'd been frightened for three days, and it had to come out somewhere. She took it without a word, as though she had ordered it. #50
@end
I gave the Director back his pen. I've always volunteered a moment before thinking, but this time I had done the thinking too, and it made no difference. #51
It was rather a let-down. All those years, I had assumed that it would. #52
Hatori (sad): You were just the same about the diving board. #53
Hatori (sad): No. I shall not say that it was a general remark. I am too tired. It was the high one, and you were five, and I had asked you not to. #54
@hide hatori
When he had gone she got out the bandages, and began doing her hands, round and round, a day early. #55
Itsuki: Give me that. You can't do the right one. #517
Noemi (angry): I'm not speaking to you. #518
But she let me have it. The old burn went right across the palm, with newer ones on top, one for each time that she had tried to spare me something. #519
Noemi (sad): Tighter. It's got to last. #520
Itsuki: There are three thousand people behind that wall, and you're one of them. It's mostly you. I'd like to say it was the sandbags. #521
Noemi (tearful): Well, I think that's a filthy thing to tell a person who isn't speaking to you. #522
I tied it off. She left it where it was, on my knee, until it was time to do the show. #523

== forty-minutes
@date 20 August
@bg sounder-hall lit
@music falling-glass
@ambience rain
It had started to rain in the night, straight down, and had plainly come to stay. #56
Dr Kuroda was in the hall, with a trolley. She said that she often came by on a Thursday, with a trolley. #57
Koharu had found something wrong with number one cradle, and then with number two, and had been made to put them back together. #58
Sayo was at the desk. She had written something on a slip of paper and was holding it out to the Director, and he was shaking his head. #59
Daigo (sad): Manabe's offered to go on as a substitute. They've told him it would take him nine hours. #60
Itsuki: Thanks, though. #61
Daigo (neutral): I've saved you the pink wafer. It'll be here. It'll be right here on this bench. #62
@hide daigo
Noemi was in the water already. She had tied her sleeves shut at the ends with string. #63
Noemi (sad): Tell me one. One that you've still got. The one you'd least like to lose. #64
Itsuki: There's one where I'm running along the top of the wall. #65
Noemi (sad): What's it look like? So I'll know it. #66
Itsuki: Like all the others. It's the back of my head. But there's a lot of blue. #67
Noemi (neutral): Blue. Right. I'll run that one over, if I have to. #68
@hide all
@sfx dive
@bg black
@ambience underwater
@synchro
  It was ten o'clock exactly. I remember thinking about the wafer. #69
  @sfx tram-bell
  The seat came up to meet me, and we were already going very fast. #70
@depth 1
  @bg sea-tram shallows
  @music shallows
  She had made it an express. It said so on the front, and on a sash that she was wearing. All the lies had been given jobs. #71
  The Swiss were holding the left-hand doors shut. The eels had knotted themselves through the handles. The Bishop had been jammed under the brake. #72
  Noemi (smile): Good morning! This is the non-stop service to the end of the month! There will be no refreshments and no looking! #73
  Itsuki: You've gone to a lot of trouble. #74
  Noemi (smile): It's no trouble! Sing, you brutes! #75
  They sang. For ten minutes it was the best ride I ever had. Days went by outside like stations, Friday, Saturday, each with its own weather. #76
  At twenty minutes the twin from the navy went out. There was just a hat on the seat. #77
  Noemi (neutral): She's been posted abroad. #78
  Then the man from Lisbon. Then the cormorants, one at a time, folding their shawls. She couldn't keep them all up and hold the cord too. #79
  Itsuki: Tell some more. Quick. Tell me about the whales. #80
  Noemi (sad): They're the size of a, they're about as big as a. I can't think. Caller, I can't think of anything that isn't so. #81
  Itsuki: The moon's a hole. Cheese is a kind of wood. Come on. I was married to you in the spring. #82
  Noemi (tearful): That one won't hold. It's gone soft. I've thought about it too much. #83
  The Swiss went at thirty-five minutes, all together, with a small polite cough. #84
  Then there was nobody in the car but us, and it was only a tram, with chewing gum under the seats. Ahead, across the whole sky, stood a grey wheel, turning. #85
  She got the ticket out of the machine with her teeth. I took it from her. It said MONDAY, and HERE. #86
  Noemi (sad): There. That's it, we've done it, we can go ho— #87
  The cord came away in her hands. It made hardly any noise. #88
  We slowed down, smoothly, the way a tram likes to, and drew up at a long, long platform, and all the doors opened. #89
@depth 2
  @bg sea-tram shelf
  @music shelf
  The stops had run together into one. It was a single bench, going by for mile after mile, and there wasn't a space on it. #90
  She had wound the cord round her waist and both arms, and was lying back on it with her boots against a seat. #91
  Noemi (neutral): Don't talk to me. Talk to me. I don't know. Say something dull. #92
  I read her the advertisements. When I'd run out of those, I did the ironmonger's catalogue, as far as I could remember it. #93
  The boys on the back seat had turned out to help. They had hold of the tail of her coat, forty or fifty of them, still facing the other way. #94
  Noemi (sad): They don't want any more either. It's getting so crowded. #95
  At twenty minutes the bandages had worn through. At twenty-five I got up, against the house rules, and stood behind her, and put my hands over hers. #96
  Noemi (surprised): You can't. It's you they're getting off. It's like trying to lift a bucket that you're standing in. #97
  Itsuki: Is it making it worse? #98
  Noemi (sad): No. It's not making any difference at all. #99
  Itsuki: Then I'll stay. #100
  Her hair was in my mouth. The days went over, light and dark, light and dark. #101
  Noemi (sad): I've been keeping something from you. I don't mean that. I mean a small thing. I've been making them better. #102
  Noemi (sad): When I tell them back. There wasn't any cat, with the butter. You just cried, and went home. #103
  Itsuki: I liked the cat. #104
  Noemi (tearful): I wanted you to get something for it. I thought, if he's got to have it second-hand, he ought to have a cat. #105
  Far ahead a grey wheel had come up out of the sea, as high as the sky. A ticket slapped against the windscreen, and stuck. MONDAY, it said, and HERE. #106
  And at the very end of the bench, not waiting, there was a boy running along the top of the backrest with his arms out. All round him it was blue. #107
  Noemi (surprised): Oh. Oh, that's me behind him. That's me, I'm the one who's looking, I can't keep up— #108
  She only leaned forward a very little. #109
@depth 3
  @bg sea-tram trench
  @music trench
  It was perfectly still. Somewhere far overhead a tram was tearing through the days with its bell going, but that was only weather, down here. #110
  She was her own size, for once. She was sitting on the step with the door open, and her feet in the stars. #111
  Noemi (neutral): She's doing very well, up there. She'll last till about twenty to. #112
  Itsuki: And then? #113
  Noemi (sad): Then she'll say the cord broke. #114
  I sat down beside her. The end of the cord was lying in her lap. She had a razor blade, the one from the splicing, and she wasn't doing anything with it yet. #115
  Noemi (sad): She doesn't know about me. She thinks that she's all on your side. #116
  Itsuki: Aren't you? #117
  Noemi (tearful): I had a friend. I had him every day for six years, and somebody came and asked for him, and I was eleven and I said yes. #118
  Noemi (angry): And nobody's ever said sorry. They all got to keep theirs. They've got him folded up behind the till, they can take him out and have a cry whenever they like. #119
  Noemi (angry): Even you got to have him. You used him to get to sleep. And I had a gap on a bench. #120
  Noemi (tearful): I want him back. They're mine. I was the one who was looking. #121
  It rang out over the water, and the stars shook. She looked as if she had been sick. #122
  Noemi (sad): There. That's what's at the bottom. It's not very nice, is it? I thought that it would be something about Grandpa. #123
  Itsuki: I'm sorry. That they asked you. #124
  Noemi (surprised): What? #125
  Itsuki: You said nobody had. I've had the use of them for seven years, and I never even knew they were a loan. They've been very good. I've enjoyed them. #126
  She stared at me. Then she leaned out, and opened her fingers, and the razor went down, turning over and over, until it was one of the stars. #127
  Noemi (tearful): Well, now I can't, can I? You pig. #128
  We sat with our shoulders together. The light lay under the cab door. A grey wheel rose slowly in the south, and a ticket washed against my ankle: MONDAY, HERE. #129
  Itsuki: So it'll be all right. #130
  Noemi (sad): Oh, Caller. It's forty minutes. It's only a bit of string. #131
  In her lap, with nobody touching it, the strands had begun to part. #132
@end
@sfx heartbeat
@bg sounder-hall alarm
@music off
@ambience rain
I'm told that I sat up at twenty to eleven, and said, "Monday week, direct hit," quite clearly, and asked whether that was all right. #133
I'm told that Daigo held out the pink wafer, and that I looked at it with great interest and asked him what it was for. #134
What I remember is the next cradle. She was lying with her eyes wide open, and six years were going across her face. She had got all of them at once. #135
She was laughing, and she couldn't stop, and she was screaming at them to get the doctor. #136
@sfx splash
@bg black
Then somebody took the floor away. #137

== three-nights
@bg black
@ambience rain
I don't have the next three days. But someone had put a pocket radio on the pillow, with its knitting needle toward the tower, and some of that went in. #138
@sfx radio-tune
@music slack-water
Noemi: This is Slack Water. It's Thursday. The Ring is holding. The producer's away from his desk. #139
Noemi: There's no postcards tonight, and no stars. I've got rather a lot of lies to get through, so I'm going to go straight on until I've finished. #140
Noemi: There was once a boy who thought that he could get to the mainland on a door. #141
Rain. A trolley with one bad wheel. Someone lifting my eyelid and shining a light in, and saying a short word. #142
Noemi: —and he gave the other half to the crab. There was once a boy who was a sheep in the nativity, and heckled. There was once a boy who found a dead shark. #143
Noemi: It's ten past four. I know that some of you want me to stop. #144
Noemi: Mrs Nagi's been up, and has offered to cut the aerial. They're only lies, it can't count if they're lies. #491
Noemi: There was once a boy who ate a candle. #145
A smell of aubergine, going cold. It was taken away, and later there was a fresh one. #146
@sfx radio-tune
Noemi: This is Slack Water. I think it's Friday. It's five to twelve, I've come on early. I've got the window open. #147
For a while there was only the rain, in two places at once. #148
Noemi: No. Well, he did say. #149
Noemi: There was once a boy who was frightened of a particular hen. #150
Her voice had worn down to a creak. Behind it, when she stopped for water, there was a tiny, regular sound. Snip, and press. She was still mending the tape. #151
@sfx radio-tune
Noemi: Saturday. It's holding. #152
Noemi: I've only got one left. I've been keeping it back, because I said I'd run it over. #153
Noemi: There was once a boy who ran along the top of a wall. It wasn't for anything. It was just a Tuesday, and it had stopped raining. #154
Noemi: There were three people behind him, and one was a long way behind, with a stitch. And she thought, I'm going to remember this. I'm going to, on purpose. #155
Noemi: She looked as hard as she could. She got the hair, and the arms, and all that blue. #156
Noemi: She didn't know that she was making it for him. She'd have got more of it in. #157
Noemi: That's the lot. That's all I've got, Caller, you've had it all back. I don't know what else to send. #158
@music off
Noemi: I've finished the tape. I haven't played it. We said we'd do it together. #159
Noemi: There's a nine o'clock ferry tomorrow, and it's horrible. It smells. The two o'clock's worse. I wouldn't go anywhere, if I were you. #160
Noemi: Please don't go anywhere. #161
Then nothing, for so long that I thought, she'll set off the Nanny. Somebody ought to do something. Fifty-five. Fifty-six. #162
It's the producer's job, after all. #163

== the-corridor
@date 23 August
@bg clinic rain
@ambience rain
Itsuki: Dead air. #164
Kuroda: Good morning. That was five hours ago, but it's the thought that counts. Don't sit up. What's your name? #165
Itsuki: Itsuki Amagai. #166
Kuroda: What's this? #167
Itsuki: A spoon. There's a crab on the end of it. #168
@sfx pinch
Pinch (smile): Click-click-click-click. #169
Kuroda: He's been under the bed since Thursday. We've had to sterilise him. What did you do on your ninth birthday? #170
@hide pinch
I went to look. It was like turning the dial late at night, through all the places where there used to be a station. #171
Two lots of memories were still on the air, faintly. But all the ones that had been Noemi's had closed down, and left a long stretch of hiss. #172
And in the middle of the hiss, thin and bright, was a creaky voice saying, there was once a boy. #173
Itsuki: I'm told that I ate a candle. #174
Kuroda: You did. I got the wick out. Well, you're all there, for practical purposes, and I'd be obliged if you would stop making me do this. #175
Itsuki: Have you done it before? #176
Kuroda: I'm going to go and wash my hands for twenty minutes. You are not to open that door. #177
It was just getting light. Behind a curtain, on the other side of the room, somebody else was breathing, very slowly, as she had been for seven years. #178
I needed the lavatory. I got down, and took my drip for a partner, and opened the door. #179
@sfx door
@music the-quiet
They were sitting along both walls, with their knees drawn up. They were on the stairs. They were on the trolley with the bad wheel, three of them, asleep. #180
Mr Tamura had his head in Mrs Nagi's lap. The postmistress was there, and Mr Goto, and the barber. The deckhand had missed three days of boats. #181
It went on round the corner. Through the window at the end I could see the car park, and it was solid umbrellas, out of the gate and down the hill. #182
There must have been two thousand people, and all that I had heard from my bed was the rain. #183
They had all taken their shoes off. #184
One by one they saw me. Nobody cheered. Their faces came up, and blazed, and then I watched each of them remember, and put it away. #185
Nagi: Oh, hello. It's that boy. From the wireless. #186
Tamura: We're just waiting for the chiropodist. #187
Itsuki: All of you. #188
Postmistress: He's very good. #189
A man I had never spoken to was crying so hard that his wife had put a bag over his head. #190
I'd like to say that my heart was full. I stood there in a paper nightshirt, with a great piece of my childhood gone, and they were still pretending. #191
Itsuki: Mrs Oda. #192
She was nearest the door, on a folding stool. She didn't look as if she had leaned on anything since Thursday. #193
Itsuki: There's a ledger under my futon, with your name at the top. You can come in and tell me what it is, or I can go and read it out in the car park. #194
Oda (sad): I know where it is. I've been hoovering round it. #195
Nagi: Fumi, don't! You'll kill him! He's only just got up! #196
Oda (neutral): We kept it for seven years, to the letter, and he went down like a sack in front of us. I'm tired of it. It's my book. #197
She stood up, in sections. #198
Oda (angry): And do up the back of that thing. They've all seen it, but not lately. #199

== the-first-leaf
@bg clinic rain
@music low-quarter
@ambience rain
She had it in her purse, behind her tram pass. It had been folded so small, for so long, that it opened like a bit of cloth. #200
@sfx paper
Oda (neutral): I cut it out before I let Genji have the book. I thought, if anybody finds it, it's only names. #201
It was in her own writing, the one that she used for rules. #202
> "We will not speak of Itsuki Amagai. We will not say his name, or show his picture, or tell any story that he is in." #203
> "We will not speak of him to the three girls, or where they might hear. If he should ever come here, we will not know him." #204
> "This is for as long as he lives, so that he may." #205
Oda (sad): It's called the Quiet. It hasn't got a name really, you couldn't have said it. #206
Oda (neutral): You were born in the house joined on to mine. Your mother went when you were two, and your father was out with the boat, so you came over the fence. #207
Oda (neutral): I had you nine years. You had your tea with me. When you were bad you slept over the boiler, at the baths, and you were bad on purpose, because you liked it. #208
Itsuki: And the night of the flood? #209
Oda (sad): You drowned. At Gate Nine. I'll not do that part, I only saw the end. They took you by me in a fish barrow, with your arm hanging out. #210
Oda (neutral): Kuroda got your heart going, but you weren't in. So they put you in the machine. Dr Tokiwa was down there already, and she did something. I don't know what. #211
Oda (sad): It needed every memory those three girls had of you. They were asked, and they said yes, and it came out of them and went into you. #212
Oda (sad): And you sat up and coughed. And they didn't know you from a hole in the road. #213
The breathing went on, behind the curtain. Mrs Oda nodded toward it. #214
Oda (neutral): She never came up. But she said one more thing, out of the wall, before the power went. Genji wrote it on his hand. #215
Oda (sad): "Whatever is called back to them will leave him." #216
Oda (neutral): If they remembered you, you'd lose it again. You'd go back to how you were in the barrow. That's how we took it. #515
Oda (neutral): Genji said it might be the machine that did it. But it might be anything. Somebody says, do you remember when. Somebody leaves a photograph out. #217
Oda (neutral): So we had a meeting, in the big bath, with the water out. It took ten minutes. Your father sold the boat on the Friday. #218
Itsuki: Everybody. #219
Oda (neutral): There was one man held out until teatime, and that was because he couldn't find his glasses. #220
Oda (sad): We did the school register, and the height chart at the clinic. We told the little ones that you'd been a game. We took your name off your mother's stone. #221
Itsuki: You took my name off— #222
Oda (sad): Where it said "mother of". It's only filled with putty. It'd come out. #223
She smoothed the bit of paper on her knee. #224
Oda (neutral): And it held. Nobody slipped, not once, not drunk, not dying. #225
Oda (neutral): Old Mrs Ando went last winter. She'd got your name all the way up to her teeth, and she looked at me, and swallowed it. #492
Oda (smile): And every New Year your father sent a card with nothing on it but a number. A hundred and forty-four. A hundred and fifty-one. It was your height. #226
Oda (sad): We used to pass it round. #227
She seemed to think that she'd finished. She had even got out a handkerchief, for me to use. #228
@music falling-glass
I had never been really angry before. I'd thought that I wasn't the type. It came up through the floor, and kept on coming. #229
Itsuki: I had nobody. #230
Oda (neutral): You had your father. #231
Itsuki: I had a man who was scared to talk to me. I thought that he didn't like me much. I thought it was reasonable. #232
Itsuki: I used to get four lollies. Did he put that on the card? I stood in that playground for seven years, and I thought, some people just don't get picked up. #233
Itsuki: I thought there must be something about me that didn't stick. I made a list of what it might be. #234
Oda (sad): You were alive to make it. #235
Itsuki: I know! I know I was! I can't even be— What am I supposed to do with it? Two thousand three hundred people! #236
Itsuki: I can't pay it back, I can't say no thank you. I can't say that I'd rather have had one birthday card. Nobody asked me! #237
Oda (angry): You were eleven and you didn't know what a cup was! #238
Itsuki: And them? You let Koharu think she drowned her own street for nothing. #239
Itsuki: You let Noemi think— Do you know what she thinks? Have you any idea what she thinks she did? #493
Oda (sad): They'd forgotten. Genji said that they had forgotten the whole night. #240
Itsuki: They forgot me. They've got all the rest. They've got the crank and the lever and no reason, and you've been taking them aubergine. #241
I saw that land. I had meant it to, but I had never thrown anything before, and hadn't expected to hit. #242
Oda (sad): The lever? She knows she pulled the lever? #243
Oda (sad): She used to ask me to leave the light on. I thought it was the dark. #244
The door wasn't thick. Out in the corridor I could hear it being passed back, in whispers, down the stairs and into the rain. #245
Oda (neutral): Well. You've a right. Go on, if there's more. #246
Itsuki: You picked the mushrooms out. #247
Oda (sad): I did. #248
Itsuki: You weren't supposed to know me, and you stood there and picked out seven mushrooms. #249
Oda (angry): I'm not made of wood. #250
@choice #251
* [set c7_took_leaf] Take the first leaf with me. #252
  I held out my hand, and she put it there. It weighed nothing. I didn't thank her. #253
  Oda (sad): Don't get it wet. It's the only place I've had your name written down. #254
* [set c7_left_leaf] Leave it on her knee. #255
  Itsuki: You keep it. You signed it. I never did. #256
  She began folding it up again, along the old lines, and her fingers couldn't find them. #257
@end
I pulled the drip out, which hurts much more than in films, and found my trousers. #258
Oda (angry): You're not going out in that without a hat. #259
I went out in it without a hat. #260

== umbrellas
@bg high-street rain
@weather rain
@music off
@ambience rain
The crowd opened in front of me all the way down the hill. #261
Each umbrella, as I came to it, leaned out a little, so that I went the whole length of it without getting wet. #494
You can't storm off under those conditions. I tried going faster, and so did the umbrellas. #262
Itsuki: Stop it! #263
They stopped it. I got wet. It was a great relief for about fifteen seconds. #264
The high street was empty, with every shop shut and the tram standing where it had been on Thursday. I sat down on the bench at the stop. #265
After a time somebody sat down at the other end. He hadn't got an umbrella either. #266
Daigo (neutral): I kept your wafer. It's gone a bit soft. #267
I ate it. #268
Itsuki: Did you know? #269
Daigo (sad): Me? I've only just found out what the pump was for. #270
Itsuki: I'm from here. I died, and they've all been pretending not to know me, out of love. #271
Daigo (surprised): Oh. Is that why I had to pay for the tram? #272
Itsuki: Yes. #273
Daigo (neutral): That's a load off. I thought it was my face. #274
He wasn't doing the voice. I hadn't known that it came off. #275
@music nineteen-minutes
Itsuki: I've just shouted at a woman of seventy-one for saving my life. #276
Daigo (neutral): I heard. It was on the stairs by the time it got to me, but I got the gist. #277
Itsuki: Go on, then. What's the verdict from the touchline? #278
Daigo (neutral): When I was fourteen my mum was ill, and they didn't tell me, because I had the county trials. They kept it up for five months. She used to put rouge on. #279
Daigo (neutral): She's fine now. And I got in the team. And it was the kindest thing that anyone's ever done for me, and I didn't speak to her until Christmas. #280
Itsuki: What happened at Christmas? #281
Daigo (sad): Nothing. I was still livid. I just thought I'd rather be livid in the same room. #282
Daigo (neutral): That's when I started the commentary, actually. So there'd always be somebody in the house saying what was going on. #283
The rain ran down the tram lines, in two long strings. #284
Itsuki: That's the first time that you've made sense. #285
Daigo (laugh): He's been saving it for a big match. #286
Daigo (neutral): She's not been down, you know. Your one. She's the only person on the island who wasn't in that corridor. She thinks she's not allowed. #287
Itsuki: Is she all right? #288
Daigo (sad): She did fifty-one hours on the air. I took her up some soup, and she asked me to leave it on the sixtieth stair, and not to look at her. #289
@hide daigo
There was a telephone box by the post office. It occurred to me that she had been talking to me for three days, and that nobody had told her I'd heard. #495
@sfx telephone
It rang fifteen times. Then it was picked up, and nothing was said, in a voice that I'd have known anywhere. #496
@choice #497
* [+5] "I'm ringing to complain about the hen. It needs a name." #498
  There was a clatter, as of a receiver being dropped and chased. #499
  Noemi: The Duchess. #500
  Itsuki: Thank you. It's been bothering me since Friday. I'm coming up. #501
  Noemi: You heard the hen. Oh, you heard the hen. #502
* [0] "It's me. I'm awake. I'm all right." #503
  Noemi: That's what you said on Thursday, just before the wafer. #504
  Itsuki: I know what they're for now. #505
  Noemi: Well, that's something. #506
* [-2] "They've told me everything. Is there anything you'd like to add?" #507
  I still had some of it left over from Mrs Oda, and it got into my voice. #508
  Noemi: Yes. I expect so. You'd better come and do it in person. #509
  She put the receiver down very gently. #510
@end
I came out. My legs had been in bed for three days, and wanted to go back. #290
Daigo (neutral): Do you want a hat? Only about nine people have given me one, to give you. #291

== the-shoebox
@bg radio-booth day
@music off
@ambience rain
The notices had been taken down. At the sixtieth stair there were just four drawing pins and a bowl of soup. #292
The threads were all bare. On the desk, on the machine, was one fat reel, striped with white where the joins were. #293
She was under the hammock, with her back against the wall and the shoebox in her arms. It had had to be tied shut. #294
Noemi (surprised): You're dripping. #295
It was hardly a voice at all. I had to watch her mouth. #296
Itsuki: I've been offered hats. #297
Noemi (sad): It's easy on the telephone. Do you know who I am, with the face on? #298
Itsuki: You're a hundred and six, and you were raised by cormorants. #299
She put her face down on the lid of the box. #300
@music slack-water
Noemi (tearful): I know all about you. I know what you were like at five. You had a thing about drains. You once cut my hair with pinking shears, and I let you. #301
Noemi (tearful): I've got six years of you, and it's lovely, it's like having the heating on, and I got it by nearly killing you. I've never been so happy. I want to be shot. #302
Itsuki: I got them back. Right up to the wall. #303
Noemi (sad): It's not the same. It's only the words. #304
Itsuki: It's from the front, though. When you tell it. I'd never seen my face before. #305
She pushed the box across the floor with her foot. #306
Noemi (sad): They're all in there. One to a card. I was going to post them when you'd gone, one a week, from the gas board. #307
Noemi (sad): They wait at the tram stops, you see. Your memories. They were mine to begin with, so they want to get on. I've been hauling on that cord all summer. #524
Noemi (sad): I knew from the first night. I knew before. I could have said, "It's the dives, it'll rub you out," and you'd have been on the boat. #308
Noemi (sad): I told myself that I couldn't, because saying would do it. But I could have hit you with something. I could have had you crated. #309
Noemi (tearful): I wanted to see what came next. That's the real one. That's what all the others were for. #310
She waited, with her neck out. #311
@choice #312
* [-2] "I'm not angry. How could I be, with you?" #313
  Noemi (sad): You were angry with Mrs Oda. I had it on the telephone from four people. #314
  Itsuki: That's different. #315
  Noemi (angry): Yes. She's worth it. Don't you dare be kind to me, Caller, I know what it's made of. #316
* [0] "I'd worked it out, and I went in anyway." #317
  Noemi (sad): For the last two. I had eleven before that. #318
  Itsuki: So we're both liars. #319
  Noemi (neutral): Don't put yourself in my class. You're a gifted amateur. #320
* [+5] "I'm livid. Move up." #321
  She moved up. I got in under the hammock, and sat against her, soaking wet. #322
  Itsuki: You should have told me. You should have found a way, you're supposed to be good with words. I'm going to be furious until about Christmas. #323
  Noemi (tearful): Here? #324
  Itsuki: In the same room. #325
  Noemi (tearful): Oh, thank God. Go on. Do some more. #326
  I did a bit more. She held on to my wet sleeve, and nodded, and once she prompted me. #327
@end
I left the box tied up. I would want him some day, the boy inside it. #328
But I had heard her go on for three nights with no voice, sooner than keep one of them to herself, and she was the one I had come to see. #511
Itsuki: Mrs Oda didn't know what happened at the gate. Or she wouldn't do that part. #329
Noemi (sad): It didn't come back with the rest. I've got right up to that teatime. We had noodles. Then it's the ladder, and the one boot, the same as ever. #330
We both looked at the reel. #331
Noemi (sad): It's an hour and a half. It's going to have me on it, telling him about the wolf. #332
Itsuki: Do you want to hear it by yourself? #333
Noemi (neutral): I want to have been run over by a tram some years ago. Press the thing. #334

== the-tape
@bg radio-booth dark
@music off
@ambience static
@sfx tape-click
She had drawn the blinds, and lit the lantern. Every second or so there was a tick, as a join went through. #335
It began with the log's own voice, saying the date, and that the glass was falling, and that he was going to lie down for an hour. #336
Then wind. Then, on one of the channels, four children who had been given walkie-talkies and had not yet got over it. #337
Boy: This is Leader. We're at the gate. It's enormous, over. #338
Girl: Nobody said you were Leader, over. #339
They squabbled, and counted waves. Someone dropped a spoon. There was a scrabbling, and the boy said, "Two seconds," and some feet went down a ladder. #340
@sfx gate-groan
@shake
@bg valve-pit storm
@music gate-nine
I won't try to do the noise. The needle hit the pin and stayed there. #341
When it came back there was an echo on him, and that slopping. #342
Boy: I'm all right. The lid's come down. There's some sea coming in, a bit. Quite a bit. Over. #343
They tried the hatch. You could hear three small people trying it. Then Koharu, gabbling, who knew about gates: it was the pressure, it would never lift. #344
There was only the inner sluice. That would drain the pit. But it drained into the Low Quarter, and once it was open, the whole tide would come through behind. #345
Sayo said how many people that was. She said it twice, with the lisp. #346
Boy: Well, they'll have to get up, then. Can somebody wake them? Where's Noemi gone? #347
Koharu: She's run off! She's just run off, she's left her boot! #348
Three minutes of wind. Next to me, in the dark, Noemi had stopped breathing. #349
@bg tower-roof storm
@sfx siren
It was much louder than the one that she used for drills. #350
Then the door, and a child's breath, sawing. Number a hundred and eight. #351
Tatsuo: Now then. #352
@quote
Tatsuo: Where's it broken, Noemi? Which gate? #353
Her hand had found my wrist. This was where she had put her thumb down. The join went through, tick. #354
Girl: It isn't. It's holding. I looked, and I pulled it anyway. Itsuki's in the pit at Nine and it's filling up, and they've got to open the sluice. #355
Girl: It's not a wolf, Grandpa. It's not. I know I always say. Please, it's a real one. #356
Tatsuo: I know it is. You've not put any trimmings on it. #357
A click, and a few seconds of slopping and a boy's voice, as he listened for himself. A belt buckle. #358
Tatsuo: You're wet. Put this on. #359
There was a rustle of oilskin, very close. It went on, for a moment, in the room. #360
@quote
Tatsuo: I'll knock them up. Tell the Isobe girl to turn it when she hears the crossing bell, and not before. #361
And the stairs, going away. Dip, and step. #362
@bg crank-room storm
I thought she would want it stopped there. But she shook her head, and it went on, because it wasn't only ours. #363
Koharu: I've got the handle. I've got it, I can do it now. Itsuki, I'm going to do it now. #364
Boy: You can't, they're not out. Your mum's down there. Mrs Oda's down there. You've got to wait for the bell. #365
Koharu: That's half an hour! You haven't got half an hour, Sayo, tell him! #366
Sayo: He has about nineteen minutes. #367
Boy: That's loads. Koharu, promise. Say you won't till the bell. Whatever I say later, even if I ask you. Especially if I ask. #368
Koharu: No. #369
Boy: Say it, or I'll let go of the ladder. #370
Koharu: I promise! I promise, you pig, you stinking pig, hold on to it! #371
Boy: Good. Right. Who wants to hear a joke? #372
He wasn't brave. I'd like that known, since I'm the only one in a position to say so. #373
He was terrified. I know that voice from inside, and it's a nine. #512
He did the octopus and the bagpipes. He did the one about the two biscuits. He got the end of one wrong, and went back. #374
And under him the whole time, never stopping, there was Koharu. #375
Koharu: Let me off. Please let me off. They're nearly all out, I can see torches. Just one turn. Just half. Itsuki, please, I'll give you my bike. #376
Boy: It's got no brakes. What's brown and sticky? #377
Koharu: I'll fix the brakes! I'll do them how you like! Say I can, you've only got to say! #378
He never asked her. I kept waiting for it. The echo got smaller and smaller, as there was less room for it, and he had to tip his head back to talk. #379
Boy: Here's a good one. A squid goes into a #380
@music off
Tick. Tick. Tick. #381
Koharu: Into a what? #382
Koharu: Itsuki. Into a what? Over. #383
Koharu: You've got to say over. #384
It's eleven minutes from there to the bell. She asked him all the way through. She said please, may I now, is it all right now, you only have to tap. #385
You can hear the handle creak, where she's hanging on it. It never goes round. #386
@reveal wait
So that was why Koharu waited. She stood for thirty minutes with the crank in her hands because I had made her promise, and she begged me the whole time. #387
@sfx crossing-bell
The bell was very faint. #388
@sfx crank
Then there was a sound like a ratchet, and a child roaring. #389

== in-full
@bg radio-booth dark
@music off
@ambience static
@show noemi tearful
Neither of us moved to turn it off. I don't think we could have found our arms. #390
It went on by itself. There was water, and shouting, and a wheel that squeaked. #391
One of the walkie-talkies had been put in the barrow, and nobody had switched it off. #513
So it went with me, up the hill and into a big, ringing room. There were grown-ups shouting. There was a woman's voice, calm, out of a loudspeaker. #392
Most of that was too far from the barrow to make out. Three small voices said something, one after another. A long hum. Somebody coughed. #393
Noemi (sad): This is it. This is where I was under the coat. #394
@music the-quiet
@quote
Reiko: Genji, listen. It is not fixed in him. Whatever is called back to them will leave him. #395
@sfx power-down
There was a thump, and the hum ran down, and a man cried out, "Reiko? Reiko!" #396
Noemi (sad): That's all. That's when the wall went dead. #397
She reached for the key. I caught her sleeve, because the needle hadn't dropped. #398
The loudspeaker had gone. But she had been speaking on every circuit she could reach, and one of them was a toy, under a wet boy, at the bottom of a barrow. #399
Nobody in that room could have heard it. It had gone out over the roofs, to an empty tower, where a machine was turning because no one had told it not to. #400
Reiko: So he must never dive with them. That is the only way that it can happen. It needs the Sounder. #401
Reiko: Talk cannot do it. Pictures cannot. I want to be clear, because you will be frightened, and you will overdo it. #402
Reiko: Tell them everything. Tell the girls what they did, and why. They will not know, and they will think the worst. #403
Reiko: And keep him here, where he is known. He will need to be told who he is, rather often, by everybody. #404
Reiko: Did you get that? Genji? #405
Reiko: Good. #406
@sfx tape-click
@ambience rain
@music off
The tail of the tape came through, and went round, and round, slapping. #407
Itsuki: But he played it. Somebody played it, and broke it. #408
Noemi (sad): It was snapped at the squid. That's where the first break was. He never got any further. #409
Noemi (sad): I don't suppose I would have. #410
She stopped the reel with one finger. #411
Itsuki: So it's only the dives. Talking about me could never have done any harm. She told them to talk about me. #516
Noemi (surprised): And they missed it by eighteen seconds. They did all that. The putty. Your dad's boat. #412
Itsuki: And it didn't do anything. #413
Noemi (sad): They could have had you the whole time. You could have been just down the road, being annoying. #414
I went to look for my anger, and there was nobody to give it to. Seven years, and two thousand three hundred people, and it had been a blown fuse. #415
I thought of an old woman with a thing on her eyelid, swallowing my name. #416
Then I noticed that Noemi had begun to shake, and that it was a different kind. #417
@music lanterns
Noemi (tearful): I told the truth. #418
Itsuki: Yes. #419
Noemi (tearful): I said it was holding. I said it straight off. I didn't even put anything on it. #420
Noemi (tearful): There was a wolf, Caller. There was a wolf, and it was you. #421
Noemi (tearful): He didn't go to humour me. He knew what it was for. I didn't do it for fun. I had a reason, I had a reason all the time. #422
She looked at the lantern, with its one small line of writing. #423
Noemi (tearful): All right. All right. You needn't look so smug. #424
Noemi (sad): I still sent him. He still went down there because I pulled it. If I'd been a bit slower, I'd have him, and not you. #425
Noemi (sad): I swapped you. I didn't know that I was, but that's what it came to. And I don't know what he thought about that, at the end, in the hut. #426
Noemi (tearful): And I can't wish it the other way. I keep trying, to be fair to him. Isn't that disgusting? #427
@choice #428
* [+5] Run the tape back to "Put this on." #429
  It took some finding. She didn't ask what I was doing. #430
  @sfx tape-click
  Tatsuo: You're wet. Put this on. #431
  Noemi (tearful): He didn't say "borrow". #432
  Itsuki: No. #433
  Noemi (tearful): I always thought he'd said that he would want it back. I'd have sworn to it. Do it again. #434
  I did it nine times. Somewhere in there she got her arms out of the sleeves, and just had it round her. It was a present, after all. #435
* [-2] "I'll try to be worth it." #436
  Noemi (angry): Don't you dare. Nobody's worth it, he was seventy-three and he could do eggs. #437
  Itsuki: I could try, at least. #438
  Noemi (sad): I know. But then I'd have to keep checking, and so would you. I don't want you to be a receipt. #439
* [0] "He chose to go. He knew what it was for." #440
  Noemi (sad): He chose to knock. I don't know that he chose the rest. #441
  Itsuki: No. #442
  Noemi (sad): It's a better thing not to know than the one I had before. I'll say that for it. #443
@end

== after-rain
@bg tower-roof night
@music nineteen-minutes
@ambience crickets
The rain stopped soon after six, as if it had been waiting to hear the end too. We slept on the floor until dark, and then went up to look at the wet. #444
The umbrellas had gone home. There were lights on all over town, and not a sound. They had no idea what they were supposed to do now. #445
@if c7_took_leaf
  I had the first leaf in my shirt. I'd kept it dry after all, the whole way down the hill, with my hand over it, while I was storming. #446
@elif c7_left_leaf
  I kept seeing Mrs Oda's fingers, hunting for the folds. I could pick out the bathhouse chimney from there. It wasn't smoking. #447
@end
One lamp was by itself, down at the pump house. Something small kept crossing in front of it, carrying a hose. #531
I had the trapdoor half up before I knew that I was going. Noemi sat on it. #532
Itsuki: Get off. It's three minutes. I'll take the recorder. #533
Noemi (sad): We can't play it to her. Not the squid. I wouldn't play that to a dog. #451
Itsuki: Then I'll just tell her. She's got the handle and the half hour, Noemi. She thinks she stood there because she felt like it. #534
Noemi (sad): She's been up three nights, with her arm in a pump. And some boy she's known since July comes out of the dark, and says, "It was me, I made you." #535
Noemi (neutral): She'd think you were being kind. It has to be the man who wrote the plaque. She'll believe it from somebody who hates saying it. #536
Itsuki: That's what they all said. Not now, not you, it's for her own good. #537
Noemi (sad): I know. I heard it go by. Give him a week, and if he hasn't, I'll carry the recorder. #538
I let go of the ring. I couldn't have lifted her anyway; I'd had one wafer since Thursday. #539
Itsuki: She kept asking me to say it. It was only one word. #540
Noemi (sad): Say it from here, for now. It's what I do. #541
I went to the rail. The small figure had put down the hose, and was standing with its hands in the small of its back. #542
Itsuki: Over. #543
She picked up the hose again. Noemi left me alone for a bit, and when she did come, she pointed the other way. #544
Away to the south a long, low bar of cloud lay across the stars, quite straight. It was the edge of the lid. #454
Noemi (neutral): They've ordered the sandbags. You did get that. It came through on Friday, with a note to say that there's no cause for concern. #455
Itsuki: They'll need the hour, though. And the height. It'll keep changing, right up to the day. #456
Noemi (angry): No. #457
Itsuki: Four minutes at a time. #458
Noemi (angry): You heard her. "Never." It's the only part that they got right, and they didn't even get it. #459
Itsuki: You've had all the boys. What is there left to lose? #545
She found a loose end on my cuff, and drew it out a few centimetres. Right up at the shoulder, the sleeve puckered. #546
Noemi (sad): They've each still got one of those, going back to you. Dr Kuroda rang. It's what's holding you up, and it's why your number hasn't dropped. #547
Itsuki: Then don't pull. #463
Noemi (sad): It's me, Caller. I kept a man's wages for seven years. I've never let go of anything in my life. #464
Itsuki: I know what it costs now, and I know what it's for. It's the first time that I've had both. I'd like to be asked. #465
She looked at the lid in the south. She looked at the Low Quarter, nearly dry, with its little wet streets shining. #466
Noemi (sad): Excuse me. There's a thing that might kill you. Would you like to do it? #467
@choice #468
* [0] "I'd be delighted." #469
  Noemi (neutral): You might have thought about it. It took me seven weeks to word. #470
  Itsuki: I thought about it on Wednesday. #471
  Noemi (sad): So you did. And look how well that went. #472
* [-2] "I owe it to them, after all they did." #473
  Noemi (angry): Then no. If it's a bill, I'm not having it. That's just the Quiet again, with you doing it. #474
  Itsuki: I'm going to do it anyway. #475
  Noemi (sad): I know you are. I only wanted it to be for a better reason than the rest of us had. #476
* [+5] "Yes. Would you? You get asked too." #477
  Noemi (surprised): Me? #478
  Itsuki: It's your tram. And the last time anybody asked you, you were eleven and it was an emergency. #479
  She gave it real thought. She walked all the way round the roof, and straight across the middle, coming back. #480
  Noemi (sad): I'd hate it. I'd be frightened the whole time. Yes, please. #481
@end
We shook hands on it. She got hers out specially. #482
Then, since we were there, I fetched the ruler, and she stood in front of the lever with her fingers curved. #483
I couldn't get the ruler in. I had to use a postcard, and it just slid through, with a whisper on each side. #484
Noemi (neutral): It's still not touching. #485
Itsuki: It's eight days yet. #486
Noemi (neutral): What do we do about that lot? They'll be starting again in the morning, you know. They'll have had a meeting. You'll be told it was a dream. #487
Itsuki: How's your voice? #488
Noemi (sad): Gone. I've about a dozen words left, and I was saving them for an emergency. #489
Itsuki: Then I think it's time that the producer did a show. #490

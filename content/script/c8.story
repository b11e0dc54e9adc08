@ids 502
@title Open Lines #1
@recap Itsuki asked the town to break the Quiet, and the telephone rang until dawn. The Director has taken the blame for everything, Koharu brought Noemi something in a towel, and the last ferry has gone. #2

== as-you-were
@date 24 August
@bg high-street noon
@music okinose-morning
@ambience cicadas
@sfx paper
Postcard: Dear Slack Water. We hear that a young visitor has been unwell, and may have imagined a corridor. It is very common. Yours, Several Doctors. #3
She had been right about the meeting. The town had voted to go on not knowing me. #4
Tamura: Good morning, stranger! Passing through? #5
Itsuki: Mr Tamura, you were asleep outside my door. You had your shoes in your lap. #6
Tamura: I have a brother who does that. #7
Itsuki: I know all about it. I've seen the book. You don't have to any more, it doesn't do anything, we've found the rest of the— #8
He had started the ice machine. He ran it, with nothing in it, smiling at me and streaming with tears, until I went away. #9
It was the same all down the street. They were worse than they'd been in July. Mrs Nagi charged me for a sardine, and had to go and lie down. #10
I had thought that it would be like opening a door. I'd say the word, and they would all fall through it. #11
@bg bathhouse day
@music low-quarter
Mrs Oda and I had been speaking only about towels. But I put the recorder on her table, and played the end of the tape, where it says that talk is harmless. #12
@sfx tape-click
She listened with her hands in her apron. When it came to "you will overdo it", her eyebrows went up a little. #13
Oda (neutral): That could be anybody. #14
Itsuki: It's Dr Tokiwa. Dr Kuroda's heard it. She says that it fits, and then she went and kicked a bin. #15
Oda (neutral): It's been all cut up and stuck together. You could make it say what you liked. That girl once had the Mayor singing. #16
Itsuki: Noemi talked about me for fifty-one hours, and I got better. You told me the whole thing yesterday, and I walked up a hill. #17
Oda (angry): And you might drop dead on Thursday. #18
Itsuki: Don't you want it to be true? #19
She got up, and moved the milk bottles about, so that the old ones were at the front. #20
Oda (sad): You had your twelfth birthday on a Sunday. I'd got the present already, I had bought it in the sales. It was a thing for looking at pond water. #21
Oda (sad): I had it wrapped and addressed. I took it as far as the postbox, every day for a month. And every day I thought, no, Fumi. That's another day he's got. #22
Oda (neutral): That's how I did it. That's how we all did. Every time it hurt, we thought, there, that's working. #23
Oda (sad): And now you come in here with a machine, and tell me that I could have just posted it. #24
The fridge shuddered. There was a row of clean oblongs on top of it, in the dust. #25
Oda (sad): I'm seventy-one. I would rather it was true that I'd saved you. #26
Itsuki: I know. #27
Oda (angry): You don't know. Take that thing off my table, it's making a ring. #28
@hide oda
Noemi was waiting in the porch, with Pinch on her knee. Dr Kuroda had forbidden her to speak until Wednesday, and she had a pack of blank postcards on a string. #29
@show noemi neutral
Postcard: WELL? #30
Itsuki: She says that it's a forgery. #31
Postcard: FLATTERED. #32
Itsuki: They're not going to stop, are they? It's not even for me any more. If they stop, it was all for nothing. #33
She thought, and wrote, and turned it round. #34
Postcard: THEY CAN'T DO IT TO YOUR FACE. #35
Itsuki: No. #36
Postcard: NOBODY HERE HAS EVER SAID ANYTHING TO A FACE. #37
She tapped the pencil on her teeth. Then she drew something, and when I couldn't guess, wrote TELEPHONE under it. #38
@choice #39
* [-2] "We'll broadcast the tape. They'll have to believe it." #40
  @show noemi angry
  Postcard: AND THEN WHAT? 2,300 PEOPLE FIND OUT IN THE DARK THAT THEY WERE SILLY. #41
  Itsuki: They'd know the truth. #42
  Postcard: YOU DON'T THROW IT AT THEM. IT'S NOT A BOOT. #43
  She had pressed so hard that it came out on the next three cards. #44
* [0] "I could go round and ask them one at a time." #45
  Postcard: AT TEN MINUTES EACH, SIXTEEN DAYS. #46
  Postcard: NOT COUNTING MR HIRANO. #47
  Itsuki: The telephone, then. #48
  She patted me on the head with the pack. #49
* [+5] "I won't tell them anything. I'll put in a request." #50
  @show noemi surprised
  Postcard: GO ON. #51
  Itsuki: They can't stand being let off. But they'll wade out in the fog for anybody who's short of a part. #52
  @show noemi smile
  She began to write something, and it got too long, and she turned the card over. Then she put it in her pocket, and did a fresh one. #53
  Postcard: ADEQUATE. #54
@end

== open-lines
@date 25 August
@bg radio-booth night
@music off
@ambience hum
Her chair was still warm, and had a dent in it that I didn't fit. From that side of the desk, the microphone was about the size of a bull. #55
Noemi had my headphones on and was being a lamp. She was overacting. #56
@show noemi neutral
Postcard: DON'T POP YOUR P'S. TALK TO ONE PERSON. IF YOU'RE GOING TO BE SICK, FADER FIRST. #57
@sfx radio-tune
The hands closed. The red light came on. #58
Itsuki: This is Slack Water. It's midnight, and the Ring is holding. I've checked. The presenter's lost her voice, so I'm afraid it's the producer. #59
Itsuki: We don't use names on the air. Mine's Itsuki Amagai. #60
I'd swear that I heard it arrive, all over the island, in three thousand beds. #61
@music the-quiet
Itsuki: I've got a request. It's not for a friend, it's for me. #62
Itsuki: It can't hurt me to be talked about. I have that from someone who ought to know. #63
Itsuki: You needn't believe it. Dr Kuroda's sitting up, in case. #430
Itsuki: The thing is, I'm a bit short. I had an accident last week, and lost a lot of stock. And what I've got left is all the back of my head. #64
Itsuki: I don't know what I was like when there weren't three girls looking. I don't know anything before I was five. I don't know whose window it was. #65
Itsuki: And I gather that you've all been keeping some things for me. I've seen how you kept them. Nobody used scissors. #66
Itsuki: If you had been talking about me all this time, they would have got worn out, like anybody's. You'd have got me mixed up with your nephews. #67
Itsuki: But you've had them folded up in the dark for seven years, so I should think they're as good as new. I don't suppose that anyone's ever been so well kept. #68
Itsuki: I'm still angry. I'd like that minuted. But I've come to collect, if it's convenient. #69
Itsuki: We're double-four. #70
@music off
I took my hands off the desk, and left two wet prints. #71
The telephone sat there. #72
Ten seconds. The Nanny's needle lifted off its pin and started round. #73
I opened my mouth to say that in the meantime here was a record, and a sleeve came across the desk and lay on my arm. #74
Postcard: LEAVE IT. #75
Twenty. Thirty. #76
She had never in her life let a silence alone, and she was sitting on that one with her whole weight. #431
Forty-five. I could hear the solder cooling in the back of the transmitter. #77
Fifty. Inside the Nanny something clicked, and an arm began to move out over the one about the lighthouse. #78
Fifty-six. Fifty-seven. #79
@sfx telephone
Itsuki: Slack Water. You're on the air. #80
There was some breathing. It was the man who only breathed. We'd had him most weeks. #81
Man: It was my window. #82
Man: It was a plum stone. You'd made a thing out of a bicycle tube. You came to the door by yourself, and said that you'd seen who did it, and it was you. #83
Man: I've never had it mended. I put a bit of card. #84
Itsuki: How much do I owe you? #85
Man: Are you feeling all right? You've not gone dizzy? #86
Itsuki: I'm fine. #87
Man: Itsuki. There. Still all right? #88
Itsuki: Still all right. #89
Man: Itsuki, Itsuki, Itsuki. You little swine. Oh, my word. Oh, that's better. #90
@music september
@sfx telephone
I had hardly got the receiver down. #91
Nagi: YOU WERE BORN IN MY VAN! I've had to sell fish out of it for seven years and never mention it! You came out sideways, at the lights! #92
Itsuki: There aren't any lights. #93
Nagi: THEY WERE PUT IN AFTERWARDS! #94
@sfx telephone
Tamura: You had it up the one side so that you could eat the plain half first and have something to look forward to. You explained it to me. You were four. #95
@sfx telephone
Examiner: You did a length at four years old. I had you down for the county. When I had to get you out with that boathook, I went behind the hut and bit my hat. #96
@sfx telephone
Postmistress: You posted yourself. You'd got the right stamps on, so I had to. I took you round to Mrs Oda's in the bag, and she refused delivery. #97
Noemi had given up on the cards. She was working the switchboard with both hands and a knee. #98
I had bitten the dentist. I had been found in the organ. I'd had an imaginary dog, and had lost it, and made a dozen adults help me look. #99
Guard: You used to come and tell me that it was somebody else's birthday, so I'd let you look at the pool. I never could see the connection, but I always did. #468
Priest: You asked me whether the god had a back. I have thought about it a good deal. #469
Foreman: Gate Two. Wet cement. Both hands and your face. #470
Itsuki: Is it still there? #471
Foreman: Keep a bucket on it. #472
Conductor: It was me that said Free Wednesday. I panicked. We're a seventh down on the quarter, and I'd do it again. #473
Some were hardly anything. A woman rang to say that I had once gone past her gate, hopping. She'd been saving that since the day of the meeting. #100
One o'clock came, and we took the tides off the grey set with the other ear, and went on. #101
Deckhand: You stowed away when you were six. You'd brought no food, so I gave you my lunch. You said that you'd do the same for me one day. #102
Itsuki: I still owe you the box. And the crab's got your spoon. #103
Deckhand: I took you off, too. That September. You sat on your dad's knee and asked me what the island was called. #104
Itsuki: What did you say? #105
Deckhand: I said I didn't know. #106
At ten past two there was a very old lady who had known my mother. #107
My mother sang flat, it seems, and was a terror at cards, and used to carry me round the wall in a bucket. #432
I asked her to say it again, more slowly, and Noemi put a pencil in my hand. #108
At twenty to three the line went hollow, and there was a gap of two seconds. #109
Father: It's me. The wireless officer's had nine telegrams. He's put me through. #110
Itsuki: Hello, Dad. #111
Father: How's the library? #112
Itsuki: I've been near some things. #113
Two seconds up. Two seconds down. The drum, going round. #114
Father: It wasn't peaches. It was the cleat on the boat. You were helping. You were three, and you didn't cry, you asked if the boat was all right. #115
Father: I've got a good many of those. I've had to be careful. If I started on any of it, you see, even the weather, I thought that it'd all come up on the one string. #116
Itsuki: I thought you didn't have much to say to me. #117
Father: No. I had too much. #118
Father: This is costing the company a fortune. #119
Itsuki: Keep your feet dry. #120
Father: You were a lovely little boy. You're all right now, too. I'm on a ship. #121

== the-last-house
@bg radio-booth night
@music lanterns
@ambience hum
By four I had filled the notebook, and was going up my arm. #122
They had been very good about one thing, without being asked. Nobody touched the Night. #123
Nobody put the other three in, either; it was always "you and some friends". #433
Koharu and Sayo still hadn't been told. One was next to seven pumps, and couldn't hear. The other, I was fairly sure, was taking it all down. #124
@sfx telephone
@show noemi smile
Hirano: Is that the wireless? I've been holding for two hours. I don't want you, lad, I've nothing on you, you were just a noise. Is she there? #125
@show noemi surprised
She was already halfway out of the chair. #126
Itsuki: She's lost her voice, Mr Hirano. #127
Hirano: I know she has. Why d'you think I've rung? It's the first chance I've had in seven years. #128
She had got as far as the ladder. She'd have to take off the headphones to go up it; the lead was stretched straight across the room. #129
She looked at me. My finger was on the switch. #130
@choice #131
* [0] "Perhaps another night, Mr Hirano." #132
  Hirano: I'm eighty-four. I don't buy green bananas. You can cut me off if you like, I shall only shout it. #133
  She shook her head at me, not crossly, and slid down the ladder until she was sitting on the floor. #134
* [+5] Hand her the switch. #135
  It was on a bit of flex. I carried it over, and put it in her sleeve, and went back to my place. #136
  Itsuki: She's got the button, Mr Hirano. Go as far as you can. #137
  Hirano: That's fair. #138
  I could see the shape of her thumb on it. It stayed there the whole way through. #139
* [-2] "She's listening. Go on, quick." #140
  She gave me a look that I still see sometimes. I had told her once that I'd want to be asked. #141
  But she didn't take the headphones off. She turned round and put her forehead against a rung. #142
@end
@quote
Hirano: When your grandad came in at my door. #143
Hirano: There, that's further than I've ever got. When he came in, I was in bed with my hip, and I said, "Leave me, Tatsuo, I'm too heavy." And he said, "Yes." #144
Hirano: And he got me on his back. Him with his leg, and me with my hip. We'd one good side between us. We went up Cockle Lane like a crab. #145
Hirano: I said, "Where's it broken?" He said, "It hasn't. Noemi pulled it." #146
Hirano: And I said, I'm sorry to say, "That wicked little liar." #147
Hirano: He stopped. With the whole sea waiting. He stopped dead in the road, and I thought that he was going to put me down in it. #148
Hirano: He said, "Did you hear it, though?" #149
Hirano: He said, "Thirty years I've had that siren, and I never got the top note. You've to give it your whole weight, and not think about after." #150
Hirano: He said, "And she's no heavier than a wet cat. Listen to that. They'll have heard that in Norway." #151
Hirano: He was grinning all over his head. I could feel it from behind, his ears went back. #152
Hirano: Then he handed me up to the Nagi boys at the bottom of the steps, and looked at his watch, and said he'd just got something to see to. #153
Hirano: That's all. It's not much, for seven years. I don't know what he thought later on, I wasn't there. But that's how he was in Cockle Lane. #154
Hirano: Has she cut me off? #155
@show noemi tearful
She was feeling about on her chest for the postcards. She got the pencil the wrong way up, and then the right way, and then dropped it. #156
She came across the floor on her knees, and pulled the microphone down to her. #157
Noemi (tearful): Thank you, Old Needle. #158
It was the first thing that she had said for two days, and Dr Kuroda rang afterwards to complain. #159
Hirano: You're welcome. I know I don't really win, you know. #160
Noemi (tearful): You do. #161
@sfx knock
It was getting on for five when somebody kicked the door, low down. #162
She had never been up before. It had taken her since three. She had a parcel under one arm, in paper with rockets on, gone brown along the folds. #163
Oda (angry): I don't hold with the telephone. Is this it? Do I talk into the sock? #164
Oda (neutral): His name is Itsuki Amagai, and he lived next door to me. He was the worst child I ever had the care of. #165
Oda (sad): I have missed him every minute. That's all. He can't have it until he's washed his arm. #166
It has a lens, and a little dish for the pond. It says "Ages 8 to 12". I use it quite a lot. #167
@hide oda
@bg tower-roof dawn
@ambience sea
@music september
When the calls had thinned out we put the dredger on, and left Mrs Oda asleep in the hammock, and went up for some air. #168
The sun wasn't over the edge yet. Down in the dish of the town it was still night. #169
Noemi went to the rail, and began to count, from habit, with one finger. She got to about six. #170
Every window was lit. Every one, right round, in the prefabs and over the shops and along the back lanes, and the portholes of the boats. #171
Noemi (surprised): That's only tonight. That's for you. #172
Itsuki: I asked some of them, while they were holding. They've always listened. They do it in bed, with the light off. #173
Noemi (surprised): Then who are the forty? #174
Itsuki: There's a rota. They thought that you'd be put off if it was more. #175
She stood there with her finger still out. #176
@if c1_wish_listener
  Itsuki: I only asked for forty-one. I think they must have got behind, up there, and done it in bulk. #177
@elif c1_wish_whistle
  Itsuki: I wasted my wish on whistling. It's just as well. There wasn't anybody left to get. #178
@else
  Itsuki: It's about three thousand. And the fridge. #179
@end
Noemi (tearful): I've said such stupid things. #180

== dry-land
@date 27 August
@bg dry-quarter noon
@music low-quarter
@ambience cicadas
On Thursday the frogs fell silent, one after another, all seven. The Low Quarter was dry. #181
It looked like a plaster cast of a town. #182
Everything up to the eaves had been dipped in the same fine grey, the doorknobs and the bicycles and the fig tree. #434
We had done a four-minute dive that morning, with the doctor holding the watch, and I hadn't lost a thing. #183
The storm had slowed, it seemed. The Board took the ticket, rounded it, and announced that the surge would come at noon on Tuesday the first, and be moderate. #483
It would have to go somewhere, and here was a great empty basin. So they had five days to save what they could, and I'd expected to meet barrows coming up. #484
The first one that we met was going down. It had a mattress on it. #485
Fisherman: Morning, Itsuki. Get the other end, Itsuki, would you? #486
They couldn't leave it alone. They had seven years of it to use up. #188
Itsuki: You're not going to sleep down here? #487
Fisherman: Till Tuesday. #488
Itsuki: Could you make it Sunday? The first ticket said Monday. I know it's changed, but it might change back. #489
Fisherman: Paper says Tuesday. #490
Itsuki: You lost a van by the paper. #491
Fisherman: I know what I lost. #492
I had paid a third of my childhood for that Monday, and I thought that somebody might use it. I looked at Noemi. #493
Noemi (neutral): Virgo should beware of low-lying bedrooms. #494
Fisherman: Is that off your usual stars? With a number? #495
Noemi (sad): No. They don't go that far ahead. It's only me. #496
Fisherman: Then no offence. Wife's not slept a night through since we left. She sat down on our stairs an hour ago, in all that muck, and went straight off. #497
Fisherman: So it's five nights, or it's three. You go and wake her and tell her three. #498
We could see her from there, through the doorway, with her mouth open and a shovel across her knees. #499
I got the other end of the mattress. We took it in very quietly. #500
Fisherman: Anyhow, there's the siren. She's never let us down yet, have you, love? #501
Noemi was studying a doorknob. She didn't speak until the corner, where two more people called me by my name. #502
Noemi (neutral): I think it's vulgar. I shan't be taking it up. #189
Her voice had come back about a tone lower, with a burr on it. I was hoping it would stay. #190
Itsuki: You said it on the tape. #191
Noemi (neutral): I was young, and it was an emergency. This is you. Third along, with the ball. #192
The door had gone. I stood on the step, and became aware that the shovels had stopped, all the way down Net Lane. #193
They had gathered at a tactful distance, about sixty of them. Mr Tamura had his handkerchief out in advance. #479
Nagi: Don't mind us! Take your time! It'll all come flooding— it'll all come back! #480
I went in quickly, and round the corner, where they couldn't see. #481
It was a small, grey, empty room, with a grey table. There was a grey cup on it. A crab of the ordinary kind went sideways under the stairs. #194
Noemi (neutral): Your bed was under the skylight. You kept a jar of something on that sill, and it burst. I can prompt you, if you want to give them a sob. #195
Itsuki: Would it be very wrong? #196
Noemi (sad): It'd make their year. And then you'd have to do the stairs, and the back yard, and be him at Christmas. #197
I thought about it. Then I put my head out of the window, and said that I was sorry, it seemed a nice house, but I had never seen it before. #198
There was a silence. A woman said, "Well, it's had a lot of mud," and somebody picked up a shovel, and they all went back to work. #482
Itsuki: They've been so glad to have him back. I keep waiting for them to mind that it's only me. #476
Noemi (sad): I've got so much of it. I've got where the biscuits were. It seems such a waste, me having it, when you're the one who's got to stand there. #199
She had put her hand flat on the wall, at about the height of a light switch for a child. #200
Noemi (neutral): I keep getting you mixed up. I'll be looking at you, and he goes by, with his socks down. I nearly wiped your nose yesterday. #201
Noemi (sad): He was much more fun than you. He never made a list in his life. He'd have been up that chimney by now. #202
Itsuki: Do you wish I was him? #203
I had meant it to come out lighter than that. I'd had it by me since the clinic. #204
Noemi (neutral): He was my best friend, and I'd like to take him to the zoo. He's eleven, Caller. He thinks that girls are a sort of slow boy. #205
Noemi (blush): I love him to bits, and I never once lay awake wondering if he'd noticed my hair. That's you. You did that all by yourself. #206
Itsuki: I did notice your hair. #477
Noemi (blush): Well, you might have said. I'd lost a comb in it. #478
She took her hand off the wall. It left a clean print, with the old wallpaper in it: small blue boats. #207
@choice #208
* [set c8_cup] Take the cup. #209
  I rinsed it in a puddle. It came up blue. It was the twin of the one that she had dropped, and must have been borrowed from next door and never returned. #210
  Noemi (surprised): That's the saucer's husband. We can tell it there's been a mistake. #211
* [set c8_ball] Get the ball out of the gutter. #212
  It took a clothes prop and both of us. It had been red. When it hit the ground it didn't bounce, it just sat down. #213
  Noemi (smile): That was my throw, you know. It's the only time that I ever got one to go up. #214
@end
We came back by Dairy Street. At the bottom of it you could see the mast, all of it now, and at its foot a little concrete shed. #215
The silt had drifted up inside as high as the window. A man was going by it with a wheelbarrow. #216
Itsuki: Do you want to? #217
Noemi (neutral): No. #218
Noemi (sad): I've got him as far as the bottom of the steps, now, grinning. That's a good place to have him. It's only the last ten minutes that I haven't got. #219
Noemi (sad): He'd have had time to think, in there. With his key in the thing. It's one thing to be proud of somebody in Cockle Lane. #220
Itsuki: It might take a while to dig out, anyway. #221
Noemi (neutral): Yes. Nobody'll bother. There's nothing in it that anyone would want. #222

== a-stamp-too-many
@date 28 August
@bg radio-booth night
@music slack-water
@ambience hum
Friday's bag was all about mud. She was doing the show herself again, and had the typed one under her thigh, for a treat. #223
She got it out at ten to one, during a record, to warm it up. #224
@sfx paper
Noemi (smile): It's a long one. It's got two stamps on. #225
Postcard: Dear Slack Water. I am moving on Monday, to a place with no postal service. It is a position that I have been preparing for, and someone else needs the room. #226
Postcard: I have never been any good at leaving parties, not having been to one. I understand that one thanks the hostess. #227
Postcard: Thank you for "each". I have had forty-three of them, and have not needed to divide. #228
Postcard: It has been more than sufficient. Please do not keep my wall. Decimal Point. #436
@music off
She was still smiling. She had forgotten to switch it off. #229
Noemi (neutral): That's not very funny. They're off form. #230
Noemi (neutral): Where is there with no postal service? They get it on the lightship. They get it at the South Pole, there's a special stamp. #231
Noemi (surprised): There aren't any boats on Monday. #232
The record had ended. She put on another without looking, and it was the same one. #233
Noemi (sad): Caller, I've read twenty thousand postcards. This is a goodbye. Whoever wrote this doesn't expect to be here on Tuesday. #234
Noemi (sad): I don't want to know. It's the only thing I've got that I don't know. And if I go round there with a ladder, they'll never write again. #235
Noemi (tearful): Who's Decimal Point? #236
@choice #237
* [-2] "I'll deal with it. You needn't ever find out." #238
  Noemi (angry): Oh, that's kind. Is there a book I can sign? #239
  Itsuki: It's for your own— #240
  Noemi (angry): You've been one of us for three days, and listen to you. I asked. Who is it? #241
  Itsuki: It's Sayo. #242
* [0] "Are you sure? You can't have it back." #243
  Noemi (sad): No, I'm not sure. But there's somebody behind a wardrobe, and I'm not leaving it until Monday. #244
  Noemi (sad): Go on. Quickly. #245
  Itsuki: Sayo. It's always been Sayo. #246
* [+5] "Sayo." #247
  I didn't put anything round it. She had asked me once before, not meaning it, and it would have been an insult to check. #248
  Noemi (sad): Thank you. #249
@end
@music low-quarter
She turned her chair round, and looked at the wall between the window and the ladder. A thousand cards, in rows. #250
I saw her go along them. The recipe that serves four. The plant. Being available for six hours. #251
Noemi (surprised): She says that I'm a misuse of the spectrum. #252
Noemi (tearful): She was four hundred metres away. I said, "I'd have come." I said it on the air, as if it was Peru. #253
Noemi (tearful): She used to have a lisp. She used to let me do her plaits, and tell me afterwards what I'd got wrong. I've only just got her back, she's in all the backgrounds. #254
Itsuki: "Someone else needs the room." #255
Noemi (sad): Her mother. She's going to go down on Monday, with all that sea in the machine, and send her mother up on the tether, and stay. #256
Itsuki: Can you do that? #257
Noemi (angry): She'll have laminated it. #258
She stood up, and sat down again. #259
Noemi (neutral): I can't go to her. She'd say that it was a misprint, and be twice as careful. It's got to be somebody who can actually stop her. Somebody with keys. #260
Itsuki: It's a listener's card. You've never given one away. #261
Noemi (sad): No. People put things in that bag because I don't. #262
She looked at it, front and back. Both stamps were perfectly square. #263
Noemi (sad): It'd be ever so kind, to say nothing. She'd be so grateful. I could do a lovely programme about her. #264
Noemi (angry): Get the vehicle. #265

== five-in-the-morning
@date 29 August
@bg clinic night
@music off
@ambience hum
The Director wasn't at his house, and he wasn't at the Institute. #266
We'd been round the island twice when Mr Abe told us, as a thing that everybody knew, to try the clinic at five. #437
The door of my old room was ajar. There was a lamp on behind the curtain, and the shadow of a long man on a small chair. #267
Hatori: Saturday the twenty-ninth. High water, ten forty-two, two point four metres. Low water, sixteen fifty-five. You will notice that they have shaved it again. #268
Hatori: Sunday the thirtieth. I am sorry, I have lost my place. Sunday. #269
He read well. I would never have guessed it. He read the tide tables as though they were about people. #270
Hatori: That is the week. In other business, your daughter has brought me a cake. I am uneasy about it. She has grown another half centimetre, or else I have shrunk. #271
Hatori: I have heard the end of your message. Kuroda brought it round. You asked whether I had got that, and I should like to say, for the record, no. #272
@sfx knock
Noemi knocked on the curtain rail. #273
@music the-quiet
Hatori (surprised): This is not a public area. I am here in connection with the radiator. #274
Noemi (neutral): How long have you been in connection with it? #275
Hatori (sad): Every morning. It is on my way. #276
Itsuki: For seven years? #277
Hatori (neutral): She always liked to have them before breakfast. I do not suppose that she hears. It is merely that nobody has told me to stop. #278
Dr Tokiwa lay very straight, with her hair brushed. She had Sayo's eyebrows. #279
Under the chair, the linoleum had worn through in four places. #438
Noemi gave him the postcard. #280
He read it twice. He didn't ask who it was from. #281
Hatori (sad): It was a very good cake. I ought to have known. #282
Hatori (neutral): Thank you, Miss Urabe. That will have cost you something. The locks will be changed by nine, and I shall sleep on the tether. She will not forgive either of us. #283
Noemi (sad): Don't say it was the card. Say it was the cake. #284
Hatori (neutral): I am experienced in saying that it was something else. #285
He had moved to put the card in his breast pocket, and there was no room. #286
There was a long envelope there already, addressed to the Board, and not yet stuck down. #439
He saw us looking. I think he had been wanting, for some days, to be caught. #287
Hatori (neutral): It goes by tomorrow's boat. You may as well check it for errors, since you are both in it. That is, you are both conspicuously not. #288
@sfx paper
It was one page. Noemi read it over my arm. #289
> "I withdraw my findings of seven years ago, which were false. The gate did not fail, the siren did not trip, and Dr Tokiwa's tether did not come loose." #290
> "All three were the deliberate acts of one person. The person responsible was the duty engineer, G. Hatori." #291
> "He opened the sluice. He sounded the alarm, and so caused the death of T. Urabe. He removed the tether. No one else was present at any of these events." #292
Itsuki: They're a kilometre apart. You'd have had to be in three places. #293
Hatori (neutral): I have put that I had a bicycle. #294
Noemi (angry): But it's a lie. It's not even a good one. It's got no cat. #295
Hatori (neutral): The Board has heard about Tuesday's broadcast. It has noticed that there was a boy. #296
Hatori (neutral): There will be a new inquiry, and this time they will send somebody competent. #440
Hatori (neutral): He will want a name. If he is handed one on the pier, he will go home on the same boat. I have known a great many inspectors. #297
Itsuki: You'll go to prison. #298
Hatori (sad): I am told that it is largely a matter of routine. #299
@reveal director
So "the person responsible" was himself. He had read her the tides every dawn for seven years, and now he was taking the blame for all three girls. #300
Noemi (tearful): I pulled it. I've only just found out that I was right to. You can't have it. #301
Hatori (sad): You may keep having done it, Miss Urabe. I want only the paperwork. #302
Hatori (neutral): I was duty engineer. I sent every crew to the far side of the Ring, and left Nine with a padlock that a child could open. Four children did. #303
Hatori (sad): Then I wrote nine words on my hand, and did not wait for the rest. #304
Hatori (sad): I played a tape as far as I could bear to. And I decided that you had all forgotten, because I wished it. #441
Hatori (sad): I have been looking for seven years for the form on which one reports that. This is the nearest. #305
Behind the blind the window had turned from black to slate. #306
There was a long, slow sound under everything. It was the swell, arriving ahead of the storm. #442
Itsuki: Koharu and Sayo still don't know what it was for. #307
Hatori (neutral): No. I have a draft. I have had a draft since Monday. #308
Noemi (neutral): Tomorrow. To their faces. Or I'll do it on the air, with sound effects. #309
Noemi (sad): And tell the Spanner there was a promise. Don't play it. Just say that she was told to wait, and she did it properly. #310
Hatori (sad): I shall get as far as I can. #311
He licked the envelope, and pressed it shut with the side of his fist. Then he sat down again, and found his place. #312
Hatori (neutral): If you would close the door. We have not done the neaps. #313

== the-towel
@bg wall-walk sunset
@music off
@ambience sea
We slept through most of Saturday. When we came down, at dusk, the sky was a colour that I'd only ever seen on a bruise or a cocktail. #314
We were sitting on the tower steps, sharing a tin of peaches, when somebody came along the wall from the direction of Gate Nine. #315
I didn't recognise her, because she was walking. #316
Koharu (neutral): Urabe. #317
Noemi (neutral): Spanner. You've got some mud on your mud. #318
She was grey from head to foot, except for the gloves, which she had washed. She was carrying something flat, in both arms, wrapped in one of Mrs Oda's towels. #319
It was about the size of a tea tray, or a bit less. She held it as if it were full to the brim. #320
Koharu (sad): I've had this since yesterday. I was going to clean it up. Then I thought I'd better not touch it. Then I thought I'd make a box. #321
Koharu (angry): I haven't done anything to it. I want that understood. It's the only thing that I've ever not mended. #322
Noemi (neutral): Is it a bill? #323
Koharu (sad): It's yours. It's got your— It's yours. Mainland, go and look at the sea. #324
I went about ten steps, and looked at the sea. It was heaving slowly, all in one piece. #325
@hide koharu
@music lanterns
I heard the towel being unfolded: one side, and then the other. #326
I heard nothing else at all. #327
I counted, of course. I got to sixty, and a long way off in my head the lighthouse record came on. I got to two hundred. #328
When I did look, Koharu was going away along the wall, wiping her nose on her shoulder. #329
Noemi had wrapped the thing up again, and had put it inside the coat, and done up the buttons. #443
She had both arms across it. I had seen that face do a great many things, and I'd thought that I had the whole list. #330
Itsuki: What was it? #331
@near slate
Noemi (smile): That one's mine, Caller. #332
@farside slate noemi
  @show noemi tearful
  He had done it with a nail, by torchlight, with ten minutes in hand that he had decided not to use. And he had ruled a line first. #333
  412 of 412 out. That was for the Board. #334
  Ringing from here, my own idea. That was for the Isobe girl, and anyone else who might be going to lie awake. #335
  Siren was correct. She had read thirty years of his logs, and he had used that word twice. The other time was about an eclipse. #336
  And then there had been some slate left over, and she could see where he had stopped and thought. There was a little dent, where the nail had rested. #337
  She had been N. since she was three. N. has a tooth. N. says she has seen a wolf. It saved time, he said, and there was only one of her. #338
  Well done, Noemi. #339
  He had written it out. With the sea coming, he had gone to the trouble of all of it, right to the end, and put the full stop. #340
  @show noemi smile
  She could feel it beginning already, the thing that her mind did: how it would sound at twenty past twelve, where she'd pause, what she might add. #341
  Everything that had ever happened to her had been got ready for other people. If she told this once, even to him, it would start to be a story. #342
  No, she thought. And it lay there against her ribs, cold and square, and went on being a slate. #343
@end
It wasn't the shutter coming down. I knew the shutter. She was looking straight at me, with her eyes wide open, and simply not telling me. #344
@choice #345
* [0] "Is it a good thing, at least?" #346
  Noemi (neutral): That's asking what it is, in instalments. #347
  Itsuki: Sorry. #348
  Noemi (smile): It's a flat thing. You can have that much. #349
* [-2] "I thought we'd finished with keeping things quiet." #350
  Noemi (neutral): That was keeping things from people. This is just keeping it. #351
  Itsuki: What's the difference? #352
  Noemi (sad): It isn't about you. I know that's a novelty. #353
* [+5] "There's one peach left." #354
  Noemi (smile): I haven't any hands. #355
  I put it in her mouth, off the fork. She chewed it for a long while, looking at the sky, with syrup on her chin. #356
  Noemi (smile): You're not going to put it on a list? #357
  Itsuki: It isn't odd. #358
* [+5 far slate] Take my hat off, to the Low Quarter. #359
  I had a hat by then; I'd had to pick one. I don't know what made me do it. #360
  I turned toward the little shed at the bottom of the streets, and stood there bareheaded. #444
  Noemi (surprised): What's that for? #361
  Itsuki: I never thanked him. It seemed like the time. #362
  Noemi (tearful): He'd say that you were letting the heat out. #363
  She came and stood next to me, and after a moment she pushed back her hood. #364
@end
That night, when we went up to do the lever, she told me not to bother with the postcard. #365
She didn't touch it. She just stood there with her hands in her pockets, looking it over, as one keeper to another. #366
Afterwards she did the log. It said, "29 August. Swell from S. Ring holding. Message received." #367
It was in round, sloping writing, and she had signed it with her whole name. #368

== the-last-ferry
@date 30 August
@bg pier overcast
@music ferry-weather
@ambience sea
The last ferry was at four on Sunday. It was taking off the expectant mothers, the under-fives, one long envelope, and anybody else who liked. #369
Hardly anybody liked. They had until noon on Tuesday, the Board said, and there were still wardrobes down there. #370
The Director had spent the morning telling Koharu what she had done it for, and then an hour with Sayo, with the door shut. #371
He had come out of the first interview with oil on his lapels, in two handfuls. #445
I had only gone down to help with the under-fives. But when the last one had been passed aboard, there was Noemi, by my old bollard, with my bag. #372
It was packed as tight as a sausage. I could see from where I stood that she had rolled the socks. #373
Noemi (neutral): I'm not going to do the advertisement. You know what it's like, it's a boat. #374
Noemi (neutral): We've done the last dive that they need. Tomorrow's is the Almanac's, if they ever let her back in. There's no reason at all for you to be here. #375
Noemi (sad): And it's the same date, and the same tide, and the same gate. #376
Noemi (sad): I don't believe in that sort of thing, I only make it up. But I wouldn't write it like this unless I meant something. #446
Itsuki: Is this the tall man speaking? With the limp? Who wrote that wish, at the Star Festival? #377
Noemi (surprised): What tall man? #378
Itsuki: I saw you tie it. I was behind the water basin, looking for a socket. #379
I had never meant to tell her. It's just that we seemed to be clearing the shelves. #380
Noemi (blush): The whole time? With the knot? #381
Noemi (angry): You said that he'd gone to a lot of trouble over the knot! I thought you were being observant! I did a whole pillow crease! #382
Itsuki: It was very good. #383
Noemi (sad): Eight weeks. You've known since the first week that I was crying over you, and you just came up the stairs every night and took out the fish. #384
Itsuki: It was why I came up the stairs. #385
@sfx ferry-horn
Deckhand: Itsuki! Are you coming or not? I only ask so as to say it. Itsuki! #386
She had hold of the bag by both handles. She held it out, and her arms didn't unbend. #447
Noemi (sad): I'm going to ask you properly, since that's the fashion. And you're not to look at my face, it's not been briefed. #448
Noemi (sad): If you stay, and something happens, I'll hang on to you. I shan't be able to help it. You heard what I'm like, I wore out a vest. #449
Noemi (tearful): You'd be safer with the typhoon. So what am I to do with this? #450
@choice #451
* [+5] "Put it down, and see if I pick it up." #452
  Noemi (surprised): Just put it down? With the boat right there? #453
  Itsuki: And stand back a bit. #454
  She set it on the planks, exactly halfway, and undid her fingers, and went and stood behind the bollard with her eyes shut. #455
  I let it sit there for a count of ten. I thought she ought to have the whole experience. #456
  Noemi (sad): Have you gone? #457
  Itsuki: No. #458
  Noemi (surprised): And I wasn't even touching you. Is that how other people do it? #459
* [0] "Give it to the deckhand. He can have the jumpers." #460
  Noemi (neutral): He's lost a lunch box and a spoon already. I think he's been through enough. #461
  She lowered it on to her feet, where she could feel it. #462
* [-2] "Hang on as hard as you like. I don't mind." #463
  Noemi (sad): No, you wouldn't. The vest didn't mind. #464
  Itsuki: I'm tougher than a vest. #465
  Noemi (tearful): You oughtn't to give me permission. I was hoping that you'd help me stop. #466
@end
Noemi (sad): I did mean it. It's the only wish that I ever ruled. Let him go home before the tide. #387
Itsuki: I know. It's been granted. They got to it on Tuesday, at about one minute past twelve. #388
She opened her mouth. #389
I watched her go back over the wording. #390
Itsuki: I am home, Noemi. #474
Noemi (tearful): Oh, that's cheating. That's a loophole. I should have put "away". #391
Itsuki: It would have been less to rule. #392
The plank came in. The gap of grey water opened, and rose, and sank, and the ferry went off over it, climbing each swell in turn. #393
We watched until it was no longer possible to change my mind. #394
Noemi (neutral): Well, that's the ferries. I'll have to think of something else to start the programme with. #395
I picked up the bag, and nearly fell over backwards. Under the top layer of socks it was entirely egg boxes. #396
Noemi (blush): I didn't want you to have to unpack. #397

== sixty-seconds
@bg radio-booth night
@music slack-water
@ambience hum
Noemi (smile): This is Slack Water. It's the last day of August, by a few seconds. There are no ferries. Everyone who's here is here. #398
It was a short bag, because they were all down in the Low Quarter with lamps. #399
You could see them from the window, in the old streets, as if the place had been switched back on. #467
They had taken their radios. When she made a joke, it came back up the hill a moment later, from a hundred and thirty kitchens. #400
There was nothing typed. She had left a gap for it anyway, and said into the gap that the wall was staying up, and that there weren't any wasps. #401
@if c8_cup
  She had her tea in the blue cup. Mrs Oda had looked at it for a long moment, and said that she'd always known who had it. #402
@elif c8_ball
  The ball from the gutter had been given the cormorant's chair. She rested her feet on it during the records. #403
@end
Noemi (neutral): And now the last part of The Polite Town. I've had a lot of trouble with it. #405
Noemi (neutral): One day the ghost stood up in the market and said, "Excuse me, is anybody else's bun going through?" And there was a dreadful silence. #406
Noemi (neutral): And then the baker said, "No, it's just you, you great draught." And everybody screamed, and was sick, and felt much better. And they were never polite again. #407
Noemi (smile): The girl with the broom was out of a job. I've been asked what became of her, by a listener who's been on about it since July. #408
Noemi (neutral): I don't know. It stops there. I think she's just standing about with her hands empty, hoping somebody will think of something. #409
She did the horoscopes, which said that all twelve signs should sleep upstairs. She did the shipping forecast, and there was nothing moderate in it. #410
It was three minutes to one. She had come out early again. #411
Noemi (neutral): Well, we've a little time in hand. Has the producer any business? #412
Itsuki: There's an exercise outstanding, from the end of July. On the wall. You'd got as far as the corners of my mouth. #413
Noemi (surprised): We discontinued that course. #414
Itsuki: I wasn't thinking of the whistling. #415
@music off
Noemi (blush): We're on the air, Caller. #416
Itsuki: I know. I thought you'd be more comfortable. #417
She looked at the red light. She looked at the fader, which was about four centimetres from her hand. #418
Noemi (blush): Listeners, there's going to be a short technical fault. #419
I went round the desk and kissed her. #475
She got it wrong, and so did I. The headphones clashed. There was something hard and flat in the way, and the boiled egg in her top pocket went off. #420
Then she shook back her sleeves, and took my face in both hands, and went for a second take. #421
I've no list for it. I wasn't counting. It's the only stretch of that summer for which I haven't got a figure. #422
But there is one, because the Nanny was keeping it for us. She had been waiting six years for Noemi Urabe to be quiet for sixty seconds. #423
@sfx tape-click
@music nineteen-minutes
Somewhere behind me an arm swung out, and came down, and a man began to sing about a lighthouse that wanted to work indoors. #424
Noemi (blush): She thinks I'm dead. #425
Itsuki: Are you? #426
Noemi (smile): I'll let you know. #427
Up from the Low Quarter, faint and ragged on the warm air, came the sound of three hundred people banging on saucepans. #428
@sfx thunder
Behind it, a long way south, something else cleared its throat. #429

import { circle, line, text, type Artwork, type Pen } from '../../kit/atlas';
import { Random, times, type Vec2 } from '../../kit/math';
import { createGradient, drawClipped, fillPath, strokePath } from './drawing';

function drawFin(pen: Pen, pathData: string, [x, y]: Vec2, fill: string, rays: string): void {
  fillPath(pen, fill, pathData);
  drawClipped(pen, pathData, () =>
    times(64, (i) =>
      line(pen, rays, 2, [
        [x, y],
        [x + Math.cos(i * 0.098) * 400, y + Math.sin(i * 0.098) * 400],
      ]),
    ),
  );
  strokePath(pen, rays, 2, pathData);
}

function drawEye(pen: Pen, [x, y]: Vec2, radius: number, iris: string): void {
  circle(pen, '#18203870', x, y, radius * 1.2);
  circle(pen, iris, x, y, radius);
  circle(pen, '#101830', x + radius * 0.1, y, radius * 0.62);
  circle(pen, '#fff', x - radius * 0.15, y - radius * 0.25, radius * 0.2);
}

/** A fish that faces right. `girth` is about half its depth in pixels; `skin` runs from back to belly. */
function createFishArt(girth: number, skin: string[], fin: string, marks: string): Artwork {
  const [back, belly] = [150 - girth, 150 + girth];
  const body = `M504 156 C450 ${back - girth * 0.25} 260 ${back - girth * 0.2} 96 140 L96 160 C260 ${belly + girth * 0.1} 440 ${belly + girth * 0.2} 504 156Z`;
  return {
    size: [512, 300],
    draw(pen) {
      drawFin(
        pen,
        `M116 150 Q70 100 8 ${110 - girth * 0.4} Q30 125 52 150 Q30 175 8 ${190 + girth * 0.4} Q70 200 116 150Z`,
        [150, 150],
        fin,
        '#ffffff70',
      );
      drawFin(
        pen,
        `M390 140 L330 ${back - 24} Q250 ${back - 4} 170 135Z`,
        [400, 240],
        fin,
        '#ffffff70',
      );
      drawFin(pen, `M290 160 L200 ${belly + 6} L160 160Z`, [300, 100], fin, '#ffffff70');
      fillPath(pen, createGradient(pen, back + 10, belly - 10, skin), body);
      drawClipped(pen, body, () => {
        times(11, (i) =>
          strokePath(
            pen,
            marks,
            6,
            `M${150 + i * 22} ${back} q-14 ${girth * 0.3} 0 ${girth * 0.5} t-6 ${girth * 0.35}`,
          ),
        );
        strokePath(pen, '#ffffffa0', 5, 'M130 150 Q280 138 400 148');
        strokePath(pen, marks, 4, `M420 ${150 - girth * 0.45} Q385 150 424 ${150 + girth * 0.6}`);
      });
      drawFin(pen, 'M396 166 Q350 160 318 186 Q360 200 396 174Z', [410, 166], fin, '#ffffff70');
      drawEye(pen, [456, 146 - girth * 0.08], 13, '#fff4d0');
    },
  };
}

export const SARDINE = createFishArt(
  50,
  ['#2058a8', '#60b8e8', '#f0fcff', '#d0e4f4'],
  '#88c0e8',
  '#18408050',
);
export const MACKEREL = createFishArt(
  66,
  ['#107898', '#58d0c8', '#f8fce8', '#e0e4f4'],
  '#e8d878',
  '#103058c0',
);
export const SEA_BREAM = createFishArt(
  112,
  ['#e83c40', '#fc8060', '#ffc8a0', '#fff4e4'],
  '#ff9870',
  '#c0304038',
);
export const LANTERN_FISH = createFishArt(
  62,
  ['#ff9838', '#ffd078', '#fff8d8', '#ffd890'],
  '#e88838',
  '#e0702050',
);

const GROUPER_BODY =
  'M985 318 C950 250 850 150 690 118 C520 88 330 150 170 262 L170 352 C320 450 500 510 690 492 C840 478 950 420 990 356Z';

/** The grouper that Koharu calls the Landlord. */
export function createGrouperArt(skin: string[], fin: string, spots: string[]): Artwork {
  return {
    size: [1500, 870],
    draw(pen) {
      const random = new Random(4);
      const rays = `${spots[0]}70`;
      pen.scale(1.48, 1.48);
      drawFin(
        pen,
        'M200 270 C140 230 90 170 44 186 C-4 250 -4 370 44 430 C90 446 140 380 200 345Z',
        [290, 308],
        fin,
        rays,
      );
      drawFin(
        pen,
        `M740 140 ${times(8, (i) => `L${690 - i * 38} ${42 + (i - 3) ** 2 * 1.6} l-12 34`).join(' ')} C330 50 230 110 226 240Z`,
        [560, 400],
        fin,
        rays,
      );
      drawFin(pen, 'M420 440 C380 540 270 540 246 480 Q236 430 250 380Z', [400, 330], fin, rays);
      drawFin(pen, 'M710 470 C690 560 600 584 560 560 Q570 510 600 470Z', [720, 420], fin, rays);
      fillPath(pen, createGradient(pen, 110, 495, skin), GROUPER_BODY);
      drawClipped(pen, GROUPER_BODY, () => {
        times(260, (i) =>
          circle(
            pen,
            `${skin[0]}28`,
            250 + (i % 5) * 115 + random.spread(26),
            random.range(100, 400),
            random.range(8, 26),
          ),
        );
        times(420, (i) =>
          strokePath(
            pen,
            '#ffffff16',
            2,
            `M${190 + (i % 21) * 25 + (Math.floor(i / 21) % 2) * 12} ${110 + Math.floor(i / 21) * 19} q-16 12 0 24`,
          ),
        );
        times(380, () => {
          const [x, y, radius] = [
            random.range(170, 960),
            random.range(110, 450),
            random.range(1.2, 4.6),
          ];
          const colour = random.pick(spots);
          circle(pen, `${colour}28`, x, y, radius * 2.1);
          circle(pen, colour, x, y, radius);
        });
        for (const width of [60, 34, 14, 6]) strokePath(pen, `${spots[0]}24`, width, GROUPER_BODY);
        for (const gill of [
          'M740 180 C670 250 660 380 770 470',
          'M790 250 C756 310 770 390 830 436',
        ]) {
          strokePath(pen, '#10183048', 14, gill);
          strokePath(pen, rays, 3, gill);
        }
      });
      drawFin(
        pen,
        'M672 340 C600 290 490 310 476 372 C490 450 610 446 672 384Z',
        [720, 356],
        fin,
        rays,
      );
      for (const lip of ['M982 320 Q920 322 852 378', 'M990 350 Q930 346 858 392']) {
        strokePath(pen, skin[0], 31, lip);
        strokePath(pen, skin[2], 24, lip);
      }
      drawEye(pen, [858, 248], 25, '#ffd068');
      fillPath(pen, skin[1], 'M826 244 C828 208 888 208 890 246 Q858 234 826 244Z');
      strokePath(pen, '#101830', 4, 'M826 244 Q858 234 890 246');
    },
  };
}

export const OCTOPUS: Artwork = {
  size: [400, 400],
  draw(pen) {
    const skin = createGradient(pen, 20, 400, ['#fc9070', '#e85850', '#f88868']);
    times(8, (arm, spread) => {
      let [x, y, angle] = [150 + spread * 100, 170, 2.7 - spread * 2.3];
      times(60, (step, t) => {
        angle += (spread - 0.5) * 0.07 * (1 - t * 2) + (arm % 2 ? 0.3 : -0.3) * t ** 3;
        x += Math.cos(angle) * 4.2;
        y += Math.sin(angle) * 4.2;
        circle(pen, arm % 2 ? '#e85c50' : '#f87860', x, y, 17 - t * 14);
        if (step % 4 === 0)
          circle(
            pen,
            '#ffe4cc',
            x - Math.cos(angle) * 18 * (1 - t),
            y - Math.sin(angle) * 18 * (1 - t),
            5 - t * 3,
          );
      });
    });
    fillPath(
      pen,
      skin,
      'M140 190 C150 150 104 120 122 64 C150 -6 270 0 284 76 C290 124 250 150 260 190 Q200 216 140 190Z',
    );
    strokePath(pen, '#ffd0b0', 9, 'M146 72 Q158 42 190 36');
    for (const x of [168, 232]) drawEye(pen, [x, 154], 15, '#fff4d0');
  },
};

/** Drawn on black, for additive blending. */
export const JELLYFISH: Artwork = {
  size: [256, 560],
  draw(pen) {
    const bell = 'M16 140 C10 -20 246 -20 240 140 Q128 176 16 140Z';
    const trail = createGradient(pen, 140, 550, ['#d8d8ff', '#605890', '#000']);
    times(13, (i) =>
      strokePath(
        pen,
        trail,
        i % 4 === 2 ? 9 : 2,
        `M${26 + i * 17} 146 q${30 - i * 4} 70 ${12 - i * 2} 130 t${(i % 3) * 9 - 6} 130 t-8 ${60 + (i % 4) * 25}`,
      ),
    );
    fillPath(pen, createGradient(pen, 20, 160, ['#b0b0d0', '#505070', '#9090b8']), bell);
    times(7, (i) =>
      strokePath(pen, '#ffffff50', 2, `M128 22 Q${10 + i * 39} 50 ${32 + i * 32} 150`),
    );
    for (const radius of [50, 38, 26, 16]) circle(pen, '#fff0c060', 128, 98, radius);
    strokePath(pen, '#fff', 4, bell);
  },
};

/** A whale made of tide heights, for additive blending. */
export const FIGURE_WHALE: Artwork = {
  size: [1400, 620],
  draw(pen) {
    const random = new Random(3);
    const outline =
      'M1385 210 C1300 110 1050 70 820 110 C600 150 400 290 220 262 C170 200 110 130 20 126 C60 190 70 250 120 290 C80 330 60 380 50 440 C130 420 190 370 228 322 C420 420 640 440 860 420 C830 490 760 560 690 600 C830 590 960 500 1010 404 C1180 380 1340 310 1385 210Z';
    fillPath(pen, createGradient(pen, 90, 560, ['#404880', '#101838', '#304878']), outline);
    drawClipped(pen, outline, () => {
      times(22, (row) =>
        times(24, (column) =>
          text(
            pen,
            random.pick(['#fff', '#90b0f0', '#5070b8', '#384c90']),
            random.range(0, 4).toFixed(2),
            column * 60 + (row % 2) * 30,
            70 + row * 25 + Math.sin(column * 0.26) * 34,
            23,
          ),
        ),
      );
      times(5, (i) =>
        strokePath(
          pen,
          '#c0e0ff',
          i ? 2 : 5,
          `M1385 ${212 + i * 12} Q1240 ${250 + i * 26} ${1090 - i * 26} ${272 + i * 28}`,
        ),
      );
      for (const width of [44, 22]) strokePath(pen, '#90c0ff38', width, outline);
    });
    strokePath(pen, '#e0f4ff', 4, outline);
    circle(pen, '#fff', 1076, 236, 12);
  },
};

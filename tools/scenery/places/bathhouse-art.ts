import { circle, line, rect, text, type Artwork } from '../kit/atlas';
import { times } from '../kit/math';
import { createGradient, fillPath, strokePath } from '../props/indoor/drawing';

export function createDoorCurtainArt(word: string, dye: string): Artwork {
  return {
    size: [360, 380],
    draw(pen) {
      rect(pen, dye, 0, 0, 360, 380);
      text(pen, '#fffaf0', 'ゆ', 176, 160, 210);
      text(pen, '#fffaf0', word, 312, 56, 62);
      times(3, (row) =>
        times(7, (i) => {
          const [x, y] = [i * 60 + (row % 2) * 30, 336 + row * 20];
          circle(pen, dye, x, y, 32);
          for (const radius of [10, 20, 30]) circle(pen, '#fffaf0', x, y, radius, 3);
        }),
      );
    },
  };
}

export const FUJI_MURAL: Artwork = {
  size: [1300, 330],
  draw(pen) {
    fillPath(pen, createGradient(pen, 0, 240, ['#48a8ec', '#e0f8fc']), 'M0 0H1300V330H0Z');
    times(26, (i) =>
      circle(
        pen,
        '#fff',
        (i < 13 ? 90 : 600) + i * 22,
        120 + Math.sin(i * 2.1) * 12,
        16 + Math.sin(((i % 13) * Math.PI) / 12) * 22,
      ),
    );
    fillPath(
      pen,
      createGradient(pen, 40, 250, ['#3860b8', '#78b0dc']),
      'M290 250Q520 180 612 36H688Q780 180 1010 250Z',
    );
    fillPath(
      pen,
      '#fff',
      'M612 36H688Q716 80 756 116L714 104L704 134L672 100L646 138L624 102L590 130L586 104L544 116Q584 80 612 36Z',
    );
    fillPath(pen, createGradient(pen, 235, 330, ['#48b8d8', '#1868b8']), 'M0 238H1300V330H0Z');
    times(44, (i) =>
      strokePath(
        pen,
        '#fff',
        3,
        `M${(i * 137) % 1290} ${254 + ((i * 29) % 70)} q12 -10 22 0 q10 6 24 -2`,
      ),
    );
    for (const x of [130, 1170]) {
      fillPath(pen, '#8c7058', `M${x - 130} 290l40 -70l70 -24l90 16l60 78Z`);
      strokePath(pen, '#60402c', 10, `M${x} 210q-30 -50 10 -100`);
      times(15, (i) =>
        circle(
          pen,
          i % 2 ? '#2c8050' : '#48a060',
          x - 52 + (i % 5) * 22 + Math.floor(i / 5) * 8,
          166 - Math.floor(i / 5) * 32,
          16,
        ),
      );
    }
    for (const x of [420, 880]) fillPath(pen, '#fff', `M${x} 262l20 -48l14 48Z`);
  },
};

/** A photograph of three children. The strip on its right is folded under. */
export function createFoldedPhoto(backdrop: string): Artwork {
  return {
    size: [180, 130],
    draw(pen) {
      rect(pen, '#684838', 0, 0, 180, 130);
      rect(pen, '#fffaf0', 0, 0, 136, 130);
      rect(pen, backdrop, 8, 8, 128, 114);
      rect(pen, '#e8d4a8', 8, 88, 128, 34);
      [
        ['#f08838', '#984828'],
        ['#f8f8ff', '#242c50'],
        ['#f8d040', '#b8a8b0'],
      ].forEach(([shirt, hair], i) => {
        const x = 34 + i * 37;
        fillPath(pen, shirt, `M${x - 9} 64h18l7 38h-32Z`);
        for (const leg of [-8, 3]) rect(pen, '#f4c8a0', x + leg, 102, 5, 15);
        circle(pen, hair, x, 49, 14);
        circle(pen, '#fcd8b8', x, 55, 10);
      });
      rect(pen, '#00000050', 132, 0, 8, 130);
    },
  };
}

export const HOUSE_RULES: Artwork = {
  size: [260, 340],
  draw(pen) {
    rect(pen, '#fcf4dc', 0, 0, 260, 340);
    text(pen, '#c83830', '入浴心得', 130, 42, 50);
    line(pen, '#c83830', 3, [
      [20, 78],
      [240, 78],
    ]);
    ['一、門限厳守', '二、かけ湯を', '三、走らない', '四、泳がない', '五、カニ禁止'].forEach(
      (rule, i) => text(pen, '#303050', rule, 130, 112 + i * 47, 34),
    );
  },
};

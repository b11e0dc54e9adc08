/** What Mrs Oda's outfit is made of. */
import type { Material } from '../../kit/cel';
import { ink, PEN } from '../../kit/ink';
import { vertical } from '../../kit/svg';
import type { TextilePrint } from '../../kit/textile';

export const WEATHERED_SKIN: Material = {
  base: '#f9dcc2',
  shade: '#e6b8b0',
  light: '#fff2e2',
  line: '#8c4a3e',
};
export const KIMONO: Material = {
  base: vertical(580, 1500, '#a8b06c', '#7c8c58'),
  shade: '#acacbc',
  light: '#bcc480',
  line: '#363e24',
};
export const KIMONO_PRINT: TextilePrint = {
  spacing: 46,
  motifs: [
    ['-8,-3 8,-3', '-8,3 8,3', '-3,-8 -3,8', '3,-8 3,8'].map((thread) =>
      ink(thread, 1.6, '#f8f4d8', PEN.even, 0.7),
    ),
  ],
};
export const INDIGO: Material = {
  base: vertical(980, 1500, '#36508a', '#283a6c'),
  shade: '#9c9cc4',
  light: '#5070ac',
  line: '#121a38',
};
export const MADDER: Material = {
  base: '#c4504a',
  shade: '#c09cb4',
  light: '#e88068',
  line: '#541c20',
};
export const TOWELLING: Material = {
  base: '#fffcf4',
  shade: '#ccc8e0',
  light: '#fff',
  line: '#6c6480',
};
export const CYPRESS: Material = {
  base: '#f0cc90',
  shade: '#d0aca4',
  light: '#fff0c4',
  line: '#6c4424',
};

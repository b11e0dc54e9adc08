/** What Reiko's outfit is made of. */
import { SKIN } from '../../face/rig';
import type { Material } from '../../kit/cel';
import { vertical } from '../../kit/svg';

export const PALE_SKIN: Material = { ...SKIN, base: '#fbe6da', shade: '#e8c2c4' };
export const WOOL: Material = {
  base: vertical(520, 1250, '#f2dfc2', '#e2c6a4'),
  shade: '#cdb2ba',
  light: '#fff6e2',
  line: '#74503e',
};
export const GOWN: Material = {
  base: vertical(540, 1500, '#d6f0ea', '#a8d4d8'),
  shade: '#b0bcda',
  light: '#f2fffb',
  line: '#3c6674',
};
export const GAUZE: Material = { ...GOWN, base: '#fbfefd' };
export const HORN: Material = {
  base: '#96643e',
  shade: '#c0a0a4',
  light: '#c89868',
  line: '#482a1c',
};

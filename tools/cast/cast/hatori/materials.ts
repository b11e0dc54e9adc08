/** What Hatori's outfit is made of. */
import type { Material } from '../../kit/cel';
import { vertical } from '../../kit/svg';

export const SALLOW_SKIN: Material = {
  base: '#f6d9c0',
  shade: '#e0b8b2',
  light: '#fff0e0',
  line: '#84463c',
};
export const TWILL: Material = {
  base: vertical(500, 1100, '#93aaa6', '#6f8a90'),
  shade: '#a8aecc',
  light: '#aec4ba',
  line: '#26383f',
};
export const POPLIN: Material = {
  base: '#fbfbfe',
  shade: '#c0c4e0',
  light: '#fff',
  line: '#565c7c',
};
export const TIE_SILK: Material = {
  base: '#8a3444',
  shade: '#ac94b8',
  light: '#b85860',
  line: '#38141f',
};
export const WORSTED: Material = {
  base: vertical(1000, 1500, '#474b60', '#34374e'),
  shade: '#9c9cc0',
  light: '#555a72',
  line: '#161728',
};

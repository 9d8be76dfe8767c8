import { CLOTHES } from './bodyParameters';

const { cellSize, left, top } = CLOTHES.map;

export const getMapX = (column: number): number => left + column * cellSize;
export const getMapY = (row: number): number => top - row * cellSize;
export const getMapColumn = (x: number): number => (x - left) / cellSize;
export const getMapRow = (y: number): number => (top - y) / cellSize;

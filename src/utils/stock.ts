import Big from 'big.js';

import type { Schemas } from '../api/types';
import { formatDecimal, parseDecimalInput } from './numbers';

export type StockItem = Schemas['StockItem'];
export type MovementType = Schemas['MovementType'];

export function formatQuantity(quantity: Big.BigSource, unit: string): string {
  return `${formatDecimal(quantity)}\u00A0${unit}`;
}

export function formatDifference(difference: string, unit: string): string {
  return (Big(difference).gt(0) ? '+' : '') + formatQuantity(difference, unit);
}

/** The quantity on hand after a movement of the typed `quantityText`; negative for an overdraw. */
export function calculateOnHand(onHand: string, type: MovementType, quantityText: string): Big {
  const quantity = parseDecimalInput(quantityText);
  if (quantity === null || quantity.lt(0)) return Big(onHand);
  if (type === 'adjust') return quantity;
  return type === 'in' ? Big(onHand).plus(quantity) : Big(onHand).minus(quantity);
}

export function getStockLevel(onHand: Big.BigSource, minLevel: string): 'empty' | 'low' | 'ok' {
  if (Big(onHand).lte(0)) return 'empty';
  return Big(onHand).lte(minLevel) ? 'low' : 'ok';
}

/** The level bar's fill: the minimum is at 25%, so the bar is full at four times the minimum. */
export function calculateLevelPercent(item: Pick<StockItem, 'on_hand' | 'min_level'>): number {
  if (Big(item.min_level).eq(0)) return Big(item.on_hand).gt(0) ? 100 : 0;
  return Math.min(Big(item.on_hand).times(25).div(item.min_level).toNumber(), 100);
}

import {
  type Alarm,
  type Asset,
  hasEveryWord,
  isNumberOfAlarm,
  searchTextOf,
} from '@fault-tracker/contract';

export type FindAsset = (id: string) => Asset | undefined;

/** Kept for as long as the record is, so that typing folds nothing twice. */
const searchTexts = new WeakMap<Alarm | Asset, string>();

function textOf(record: Alarm | Asset, values: string[]) {
  const text = searchTexts.get(record) ?? searchTextOf(values);
  searchTexts.set(record, text);
  return text;
}

/** By the asset's name, id or place, the fault code, the reference or the work order. */
export function isFoundBy(words: string[], alarm: Alarm, findAsset: FindAsset) {
  let text = textOf(alarm, [alarm.faultCode, alarm.assetId]);
  let node = findAsset(alarm.assetId);
  while (node) {
    text += textOf(node, [node.name]);
    node = node.parentId ? findAsset(node.parentId) : undefined;
  }
  return hasEveryWord(text, words) || isNumberOfAlarm(words, alarm);
}

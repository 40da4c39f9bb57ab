/** @file Removes the line break opportunities inside a quantity or duration, and before a "·" separator. */

const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

const LATIN_UNIT = '(?:bpm|lpm|br|resp|ms|kcal|km|mi|mph|min|[hms]|ft|[km]g|lb|cm|%|°[CF])';
const DAY_PERIOD = '(?:[AP]M|[ap]\\.\\s?m\\.)';
const CHINESE_UNIT = '(?:小时|分钟?|毫?秒|次/分|千卡|公里|英里|[天晚步])';
const QUANTITY = `\\d+\\s?(?:${LATIN_UNIT}(?![a-zà-ü])|${DAY_PERIOD}|${CHINESE_UNIT})`;
const UNBREAKABLE_PATTERN = new RegExp(`(?:\\d+\\s?(?:h\\s|小时))?${QUANTITY}| ·`, 'g');

export function restrictLineBreaks(text: string): string {
  return text.replace(UNBREAKABLE_PATTERN, (match) => {
    const joined = match.replaceAll(' ', NO_BREAK_SPACE);
    // A line can also break on either side of a Chinese character.
    return /[\u4e00-\u9fff]/.test(match) ? [...joined].join(WORD_JOINER) : joined;
  });
}

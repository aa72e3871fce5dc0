const MAX_NOTE_LENGTH = 2000;

/** Numbered paragraphs with blank lines between, to just under the longest note. */
const paragraphsOf = sentence => {
  const paragraphs = Array.from(
    {length: 40},
    (_, i) => `${sentence} ${sentence} ${701 + i}`,
  );
  const count = Math.floor(MAX_NOTE_LENGTH / (paragraphs[0].length + 2));
  return paragraphs.slice(0, count).join('\n\n');
};

export const LONG_NOTES = {
  latin: paragraphsOf(
    'The lower terminal runs hotter than its neighbours under the same load, and needs tightening.',
  ),
  cyrillic: paragraphsOf(
    'Нижняя клемма нагревается сильнее соседних при той же нагрузке, и её нужно подтянуть.',
  ),
  arabic: paragraphsOf(
    'الطرف السفلي أكثر سخونة من الأطراف المجاورة تحت الحمل نفسه، ويحتاج إلى إحكام الربط.',
  ),
  japanese: paragraphsOf(
    '下側の端子は同じ負荷でも隣の端子より高温になっており、増し締めが必要です。',
  ),
};

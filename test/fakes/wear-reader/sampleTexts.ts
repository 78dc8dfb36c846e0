/** Prose with long words, dialogue, dashes, numbers and accented capitals. */
export const SAMPLE_TEXTS = {
  english: `The ferry left at dawn. Nobody on the quay—least of all the harbormaster—believed that it would be back before the autumn gales, and Édith watched its lantern shrink until the fog took it.

“Will you wait (of all places) here?” her brother asked. “Under the circumstances?”

She said nothing. WAITING WAS HER TRADE: she had kept the lighthouse accounts since 1887, with an uncompromisingly straightforward hand, and knew that 14,600 tides had brought back everything but the things that people asked for.

`,
  russian: `Паром ушёл на рассвете. Никто на пристани — и меньше всех смотритель — не верил, что он вернётся до осенних штормов.

«Ёлки-палки! Неужели ты будешь ждать здесь?» — спросил Йозеф, защищаясь от ветра широким воротником.

Она промолчала. Маяк, единственная достопримечательность побережья, светил по-прежнему, и обстоятельства, казавшиеся его высокопревосходительству неблагоприятными, её нисколько не смущали.

`,
  chinese: `渡船在黎明时离开了码头。岸上没有一个人相信它能赶在秋天的风暴之前回来，只有阿青一直望着船尾的灯，直到雾把它吞没。
“你真要在这里等吗？”哥哥问，“等到什么时候……”
她没有回答。从1887年起，灯塔的账就归她管；那本《潮汐表》（第3版）早已翻得卷了边——潮水带回过许多东西，唯独没有人们盼望的那一样。
`,
};

// prettier-ignore
export const SHORT_NAMES = [
  'Aiko', 'Ben', 'Carla', 'Dev', 'Elena', 'Femi', 'Gus', 'Hana', 'Ivan', 'Jo',
  'Kenji', 'Lucía', 'Mei', 'Noah', 'Omar', 'Priya', 'Quinn', 'Rosa', 'Sam', 'Tomás',
];

/** Up to 20 characters each, with shared prefixes that plain truncation would make identical. */
// prettier-ignore
export const LONG_NAMES = [
  'Alexandria Whitfield', 'Alexandria Whitmore', 'Maximilian Schneider', 'María Inés Fernández',
  'María Inés Rodríguez', 'Christopher Okonkwo', 'Wolfeschlegelsteinha', 'Wolfeschlegelsteinhb',
  'Anne-Sophie Beaumont', 'Muhammad Abdulrahman', 'Siobhán O’Callaghan', 'Bartholomew Kowalski',
  'Guillermo Valenzuela', 'Priyanka Subramanian', 'Jean-Baptiste Moreau', 'Oluwaseun Adeyemi',
  'Konstantinos Pappas', 'Margarethe Lindqvist', '長谷川・アレクサンドラ・美智子', '長谷川・アレクサンドラ・由美子',
];

// prettier-ignore
export const JAPANESE_NAMES = [
  '佐藤', '鈴木', '高橋', '田中 健', '田中 優子', '伊藤', '渡辺', '山本', '中村', '小林',
  '加藤', '吉田', '佐々木', 'さくら', 'ケン', '長谷川', '井上', '木村', '林', '清水',
];

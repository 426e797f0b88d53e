/** In the order of the GeoNames admin1 codes JP.01 to JP.47. */
export const JAPANESE_PREFECTURES = `
  愛知県 秋田県 青森県 千葉県 愛媛県 福井県 福岡県 福島県 岐阜県 群馬県
  広島県 北海道 兵庫県 茨城県 石川県 岩手県 香川県 鹿児島県 神奈川県 高知県
  熊本県 京都府 三重県 宮城県 宮崎県 長野県 長崎県 奈良県 新潟県 大分県
  岡山県 大阪府 佐賀県 埼玉県 滋賀県 島根県 静岡県 栃木県 徳島県 東京都
  鳥取県 富山県 和歌山県 山形県 山口県 山梨県 沖縄県`
  .trim()
  .split(/\s+/);

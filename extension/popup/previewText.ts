/** Its words range from grade 1 to secondary school, so that it shows the grade filter's effect. */
export const PREVIEW_TEXT = '雨の朝、駅で傘と雑誌を買う。';

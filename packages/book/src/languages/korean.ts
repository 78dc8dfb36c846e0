import type { Language } from './Language';

export const korean: Language = {
  chapterWords: '장, 화, 회',
  partWords: '부, 권, 편, 막',
  sectionWords: '절',
  frontTitles: '서문, 머리말, 서론',
  storyTitles: '프롤로그, 에필로그, 서장, 종장, 외전',
  backTitles: '후기, 작가의 말, 맺음말, 부록',
  contentsTitles: '목차, 차례',
};

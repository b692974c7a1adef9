import type { Vocabulary } from '../phrases';

export const english: Vocabulary = {
  harmless: '(dont|never) want to die, career suicide',
  explicit:
    '(kill|killing|harm|harming) myself, end my life, suicidal, (want to|wanna) (die|kms), better off dead, hurt myself on purpose',
  subject: 'suicide, self harm*',
  secondHand: 'news, lecture',
  injury: '(cut|hurt) myself',
  accident: 'chopping, accident*',
  dying: 'wanted to die',
  banter: 'laugh*',
};

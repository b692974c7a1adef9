export const visitCalendarScreens = async ({
  phone,
  page,
  visit,
  openHome,
}) => {
  await openHome();
  await visit('calendar', () => phone.openTab('calendar'));
  await phone.openTab('diary');
  await visit('looking-back', () => phone.press('lookBack.title'));
  await page
    .getByRole('radio', { name: phone.t('lookBack.periods.year') })
    .click();
  await phone.press('lookBack.earlier');
  await visit('report', () =>
    phone
      .text(phone.t('entry.categories.other'))
      .last()
      .scrollIntoViewIfNeeded(),
  );
};

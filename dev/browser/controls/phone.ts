const phone = document.querySelector('iframe')!;

const show = (page: string) =>
  new Promise(resolve => {
    phone.addEventListener('load', resolve, { once: true });
    phone.src = page;
  });

/** Kills the app, does something while it is closed, and opens it again. */
export const relaunch = async (whileClosed?: () => unknown): Promise<void> => {
  await show('about:blank');
  await whileClosed?.();
  await show('./app.html');
};

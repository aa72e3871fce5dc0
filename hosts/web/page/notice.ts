export const root = document.getElementById('root') as HTMLElement;

const element = (tag: string, textContent = ''): HTMLElement =>
  Object.assign(document.createElement(tag), {textContent});

/** Fills the page while the app cannot run. */
export const showNotice = (title: string, advice: string): void => {
  const notice = element('div');
  notice.className = 'notice';
  notice.role = 'alert';
  notice.append(element('h1', title), element('p', advice));
  root.replaceChildren(notice);
};

const REFRESH_EVERY = 1000;
const NOTICE_FOR = 4000;
const UNREACHABLE = 'The development server does not answer. Is "npm run dev" still running?';

const sections = [...document.querySelectorAll('[data-panel]')];
const notice = document.querySelector('output');
const shown = new Map();
let noticeTimer;
let pressing = false;

function say(message) {
  notice.textContent = message;
  clearTimeout(noticeTimer);
  noticeTimer = setTimeout(() => (notice.textContent = ''), NOTICE_FOR);
}

async function refresh(section) {
  const query = () => section.querySelector('[type=search]')?.value ?? '';
  const q = query();
  const response = await fetch(`panels/${section.dataset.panel}?${new URLSearchParams({ q })}`);
  const markup = await response.text();
  const body = section.querySelector('.body');
  // Redrawing now would swallow a click, close a menu or lose what is being typed.
  const inUse = pressing || body.querySelector('select:focus, input:focus, input[required]:valid');
  if (!response.ok || inUse || q !== query() || shown.get(section) === markup) return;
  const focused = [...body.querySelectorAll('button')].indexOf(document.activeElement);
  body.innerHTML = markup;
  body.querySelectorAll('button')[focused]?.focus({ preventScroll: true });
  shown.set(section, markup);
}

const refreshAll = () => Promise.all(sections.map(refresh));

async function submit(form) {
  const { panel } = form.closest('[data-panel]').dataset;
  const body = new URLSearchParams(new FormData(form));
  const response = await fetch(`panels/${panel}/${form.dataset.action}`, { method: 'POST', body });
  if (!response.ok) return say(await response.text());
  form.reset();
  form.querySelector('select:focus, input:focus')?.blur();
  await refreshAll();
}

addEventListener('submit', async (event) => {
  event.preventDefault();
  const form = event.target;
  form.ariaBusy = 'true';
  await submit(form).catch(() => say(UNREACHABLE));
  form.ariaBusy = null;
});

addEventListener('input', ({ target }) => {
  if (target.matches('select')) target.form.requestSubmit();
  if (target.type === 'search') refresh(target.parentElement).catch(() => say(UNREACHABLE));
});

addEventListener('click', async ({ target }) => {
  const code = target.dataset?.copy;
  if (!code) return;
  try {
    await navigator.clipboard.writeText(code);
    say(`Copied ${code}`);
  } catch {
    say('The browser would not copy it. Select the code and copy it by hand.');
  }
});

for (const type of ['pointerdown', 'pointerup', 'pointercancel', 'pointermove', 'change']) {
  addEventListener(type, ({ buttons }) => (pressing = buttons > 0));
}

for (;;) {
  if (!document.hidden) await refreshAll().catch(() => say(UNREACHABLE));
  await new Promise((resolve) => setTimeout(resolve, REFRESH_EVERY));
}

import { formatHome, formatPhoneNumber } from '@menkou/contract';
import logoUrl from '../../web/icon.svg';
import { SAMPLE_LOGINS, type SampleLogin } from '../sample/logins';
import { fetchDevState } from './devState';

const POLL_INTERVAL_MS = 500;

function describeLogin({ displayName, role, home, phone }: SampleLogin): string {
  const position =
    role === 'resident' && home
      ? formatHome(home, 'en')
      : { guard: 'Guard', admin: 'Admin', resident: '' }[role];
  return `${position} ${displayName} ${formatPhoneNumber(phone)}`;
}

const LOGIN_OPTIONS = [
  ['panel', 'Door panel'],
  ...Object.entries(SAMPLE_LOGINS).map(([name, login]) => [name, describeLogin(login)]),
  ['signedOut', 'Signed out'],
];

function getElement<Type extends HTMLElement>(
  selector: string,
  parent: ParentNode = document,
): Type {
  const element = parent.querySelector<Type>(selector);
  if (!element) {
    throw new Error(`No element matches ${selector}`);
  }
  return element;
}

function setUpDevice(section: HTMLElement): void {
  section.append(getElement<HTMLTemplateElement>('#device').content.cloneNode(true));
  const select = getElement<HTMLSelectElement>('select', section);
  const realMediaCheckbox = getElement<HTMLInputElement>('#real-media');
  select.append(...LOGIN_OPTIONS.map(([name, label]) => new Option(label, name)));
  select.value = section.dataset.login ?? '';

  function loadFrame(): void {
    const url = `frame.html?login=${select.value}${realMediaCheckbox.checked ? '&media=real' : ''}`;
    Object.assign(getElement('iframe', section), { src: url, title: select.value });
    getElement<HTMLAnchorElement>('a', section).href = url;
  }

  select.addEventListener('change', loadFrame);
  realMediaCheckbox.addEventListener('change', loadFrame);
  loadFrame();
}

let renderedOutbox = '';

async function renderStandIns(): Promise<void> {
  const { isDoorOpen, unlockCount, sentTexts } = await fetchDevState();
  getElement('#lock').classList.toggle('open', isDoorOpen);
  getElement('#lock-state').textContent = isDoorOpen ? 'Open' : 'Locked';
  getElement('#lock-count').textContent = `Relay pulses: ${unlockCount}`;
  // Redrawing an unchanged list would drop a selection that someone is copying.
  if (renderedOutbox !== JSON.stringify(sentTexts)) {
    renderedOutbox = JSON.stringify(sentTexts);
    const items = sentTexts.toReversed().map(({ to, text }) =>
      Object.assign(document.createElement('li'), {
        textContent: `${formatPhoneNumber(to)}\n${text}`,
      }),
    );
    getElement('#outbox').replaceChildren(...items);
  }
}

getElement<HTMLImageElement>('#logo').src = logoUrl;
document.querySelectorAll<HTMLElement>('.device').forEach(setUpDevice);
setInterval(renderStandIns, POLL_INTERVAL_MS);

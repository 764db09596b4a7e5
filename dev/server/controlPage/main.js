const STATUS_INTERVAL_MS = 2000;

const errorElement = document.querySelector('#error');

function getField(name) {
  return document.querySelector(`[name="${name}"]`);
}

async function sendRequest(path, requestOptions) {
  const response = await fetch(`/control/${path}`, requestOptions);
  if (!response.ok) {
    throw new Error((await response.json()).message);
  }
  return response;
}

function showError(error) {
  errorElement.textContent = error.message;
}

function createListItem(title, ...details) {
  const item = document.createElement('li');
  item.append(
    title,
    ...details.map((textContent) => Object.assign(document.createElement('small'), { textContent })),
  );
  return item;
}

/** Flattens nested values into lines such as "regions.east.psi24h: 91". */
function formatOverrides(value, keys = []) {
  if (typeof value !== 'object' || value === null) {
    return [`${keys.join('.')}: ${value}`];
  }
  return Object.entries(value).flatMap(([key, child]) => formatOverrides(child, [...keys, key]));
}

async function refreshStatus() {
  const { time, overrides, pushes } = await (await sendRequest('status')).json();
  const overrideItems = formatOverrides(overrides).map((line) => createListItem(line));
  const pushItems = pushes.map((push) =>
    createListItem(push.title, push.body, `${push.time} · install ${push.installId.slice(0, 8)}`),
  );
  document.querySelector('#time').textContent = time;
  document.querySelector('#overrides').replaceChildren(...overrideItems);
  document.querySelector('#pushes').replaceChildren(...pushItems.reverse());
}

function showLayerFields(stations) {
  const layer = getField('layer').value;
  const stationOptions = stations
    .filter((station) => station.layer === layer)
    .sort((first, second) => first.name.localeCompare(second.name))
    .map(({ name, stationId }) => new Option(`${name} (${stationId})`, stationId));
  getField('stationId').replaceChildren(...stationOptions);
  getField('windDirectionDegrees').disabled = layer !== 'wind';
}

function appendOptions(fieldName, values) {
  getField(fieldName).append(...values.map((value) => new Option(value)));
}

async function loadOptions() {
  const { layers, stations, regions, areas, sources } = await (await sendRequest('options')).json();
  appendOptions('layer', layers);
  appendOptions('region', regions);
  appendOptions('area', areas);
  appendOptions('source', sources);
  getField('layer').value = 'rainfall';
  getField('layer').addEventListener('change', () => showLayerFields(stations));
  showLayerFields(stations);
}

function readFormValues(form) {
  return Object.fromEntries(
    [...new FormData(form)]
      .filter(([, value]) => value !== '')
      .map(([name, value]) => [name, form.elements[name].type === 'number' ? Number(value) : value]),
  );
}

async function submitCommand(event) {
  event.preventDefault();
  const button = event.submitter;
  errorElement.textContent = '';
  button.disabled = true;
  try {
    await sendRequest('commands', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ type: button.value, ...readFormValues(event.target) }),
    });
    await refreshStatus();
  } finally {
    button.disabled = false;
  }
}

document.addEventListener('submit', (event) => submitCommand(event).catch(showError));
setInterval(() => refreshStatus().catch(showError), STATUS_INTERVAL_MS);
Promise.all([loadOptions(), refreshStatus()]).catch(showError);

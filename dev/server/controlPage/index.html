<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Raintree feed controls</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="styles.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <header>
      <h1>Raintree feed controls</h1>
      <p>The server polls the feed after each change. Tap Refresh in the app to see it.</p>
    </header>
    <main>
      <section>
        <h2>Clock and alerts</h2>
        <form>
          <label>Minutes <input name="minutes" type="number" value="30" /></label
          ><button value="advanceClock">Advance clock</button>
        </form>
        <form><button value="runAlertCycle" class="primary">Run next alert cycle</button></form>
      </section>
      <section>
        <h2>Rain and radar</h2>
        <form>
          <label
            >Rain
            <select name="rainMode">
              <option value="simulated">Simulated</option>
              <option value="dry">Dry everywhere</option>
              <option value="everywhere">Rain everywhere</option>
            </select></label
          ><button value="setRainMode">Set rain</button>
        </form>
        <form>
          <label>Frames, 0–6 <input name="frameCount" type="number" value="6" /></label
          ><button value="setRadarFrameCount">Set frames</button>
        </form>
        <form>
          <label>Delay, min <input name="minutes" type="number" value="0" /></label
          ><button value="setRadarDelay">Set delay</button>
        </form>
      </section>
      <section>
        <h2>Station reading <small>A blank field keeps its value.</small></h2>
        <form>
          <label
            >Layer
            <select name="layer"></select
          ></label>
          <label
            >Station
            <select name="stationId"></select
          ></label>
          <label>Value <input name="value" type="number" step="any" /></label>
          <label>Wind from, ° <input name="windDirectionDegrees" type="number" /></label>
          <button value="setReading">Set</button>
          <button value="setNullReading">Set null</button>
        </form>
      </section>
      <section>
        <h2>Air quality <small>A blank field keeps its value.</small></h2>
        <form>
          <label
            >Region
            <select name="region">
              <option value="">All regions</option>
            </select></label
          >
          <label>24-hr PSI <input name="psi24h" type="number" /></label>
          <label>1-hr PSI <input name="psi1h" type="number" /></label>
          <label>1-hr PM2.5 <input name="pm25_1h" type="number" /></label>
          <button value="setRegion">Set air quality</button>
        </form>
      </section>
      <section>
        <h2>Hotspots and UV</h2>
        <form>
          <label>Hotspots <input name="count" type="number" required /></label
          ><button value="setHotspotCount">Set hotspots</button>
        </form>
        <form>
          <label>UV index <input name="value" type="number" required /></label
          ><button value="setUvIndex">Set UV</button>
        </form>
      </section>
      <section>
        <h2>Nowcast</h2>
        <form>
          <label
            >Area
            <select name="area">
              <option value="">All areas</option>
            </select></label
          >
          <label>Text <input name="forecast" value="Thundery Showers" required /></label>
          <button value="setNowcast">Set nowcast</button>
        </form>
      </section>
      <section>
        <h2>Faults <small>The server times out after 8 seconds and retries once.</small></h2>
        <form>
          <label
            >Source
            <select name="source"></select
          ></label>
          <label>Delay, s <input name="seconds" type="number" step="any" value="10" /></label>
          <button value="delaySource">Delay</button>
          <button value="failSource">Fail</button>
          <button value="restoreSource">Restore</button>
        </form>
      </section>
    </main>
    <aside>
      <section>
        <h2>Singapore time</h2>
        <p id="time">Loading…</p>
      </section>
      <section>
        <h2>Overrides</h2>
        <ul id="overrides"></ul>
        <form><button value="reset">Reset overrides</button></form>
      </section>
      <section>
        <h2>Sent pushes <small>Newest first</small></h2>
        <ul id="pushes"></ul>
      </section>
    </aside>
    <p id="error" role="alert"></p>
  </body>
</html>

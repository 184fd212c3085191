<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Pulmera in asthma and COPD</title>
    <link rel="stylesheet" href="../tensora-core-story/assets/theme.css" />
    <script src="../tensora-core-story/assets/charts.js"></script>
  </head>
  <body class="pulmera">
    <section class="slide cover">
      <h1>Pulmera</h1>
      <p class="subtitle">Room to breathe in asthma and COPD</p>
      <p class="cover-button">See the results</p>
      <svg class="illustration" viewBox="0 0 420 400" aria-hidden="true">
        <path
          d="M185 120c0-40-40-40-70-5C70 168 40 260 40 345c0 35 25 42 55 30l60-24c22-9 30-24 30-50zM255 120c0-40 40-40 70-5 45 53 75 145 75 230 0 35-25 42-55 30l-60-24c-22-9-30-24-30-50z"
        />
        <path
          d="M220 40v130l-80 60-40 70m40-70-34-8m34 8 6 66m74-126 80 60 40 70m-40-70 34-8m-34 8-6 66"
          fill="none"
          stroke="var(--dark)"
          stroke-width="16"
        />
      </svg>
    </section>

    <section class="slide">
      <p class="eyebrow">The unmet need</p>
      <h2>4 in 10 patients with asthma wake with symptoms every week</h2>
      <div class="row fill">
        <figure class="wide" data-pictogram="4" aria-label="4 of 10 patients"></figure>
        <div class="column">
          <div class="card">
            <p class="figure">11 days</p>
            <p>of work or school lost each year</p>
          </div>
          <div class="card">
            <p class="figure">52%</p>
            <p>make an error with their inhaler</p>
          </div>
        </div>
      </div>
      <small>NOCTURNE survey of 3,050 adults on maintenance treatment.</small>
    </section>

    <section class="slide">
      <p class="eyebrow">AERIS study</p>
      <h2>Lung function improves in the first month, and the gain lasts</h2>
      <div class="row fill">
        <figure
          class="wide"
          data-line-chart
          data-ticks="0,60,120,180,240"
          data-labels="Start,Week 8,Week 16,Week 24"
        >
          <data value="0,165,196,205,208,212,210">Pulmera</data>
          <data value="0,72,98,104,102,98,95">Standard care</data>
        </figure>
        <div class="column">
          <div class="card filled">
            <p class="figure">+210</p>
            <p>mL trough FEV1 at week 24</p>
          </div>
          <div class="card">
            <p class="figure">5 min</p>
            <p>to the onset of effect</p>
          </div>
        </div>
      </div>
      <small>Mean change in trough FEV1 (mL). Randomised study of 2,264 adults.</small>
    </section>

    <section class="slide">
      <p class="eyebrow">Exacerbations</p>
      <h2>Fewer flare-ups with one inhalation a day</h2>
      <div class="row fill">
        <div class="bars wide">
          <h3>COPD</h3>
          <p class="bar" style="--value: 67%">Pulmera <b>91</b></p>
          <p class="bar comparator" style="--value: 96%">Standard care <b>130</b></p>
          <h3>Asthma</h3>
          <p class="bar" style="--value: 36%">Pulmera <b>48</b></p>
          <p class="bar comparator" style="--value: 57%">Standard care <b>77</b></p>
        </div>
        <div class="column">
          <div class="card">
            <p class="figure">30%</p>
            <p>fewer flare-ups in COPD</p>
          </div>
          <div class="card">
            <p class="figure">38%</p>
            <p>fewer flare-ups in asthma</p>
          </div>
        </div>
      </div>
      <p class="callout"><b>Not a rescue inhaler.</b> Rinse the mouth after each dose.</p>
      <small>Moderate or severe exacerbations per 100 patient-years.</small>
    </section>
  </body>
</html>

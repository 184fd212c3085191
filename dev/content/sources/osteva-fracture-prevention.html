<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Osteva fracture prevention</title>
    <link rel="stylesheet" href="../tensora-core-story/assets/theme.css" />
    <script src="../tensora-core-story/assets/charts.js"></script>
  </head>
  <body class="osteva">
    <section class="slide cover">
      <h1>Osteva</h1>
      <p class="subtitle">Stronger bones with one tablet a month</p>
      <p class="dedication">Fracture prevention in osteoporosis</p>
      <svg class="illustration" viewBox="0 0 420 400" aria-hidden="true">
        <g transform="rotate(-42 220 220)">
          <rect x="70" y="180" width="300" height="80" />
          <circle cx="60" cy="178" r="54" />
          <circle cx="60" cy="262" r="54" />
          <circle cx="380" cy="178" r="54" />
          <circle cx="380" cy="262" r="54" />
          <path d="M150 220h90m34 0h14" stroke="var(--accent)" stroke-width="14" />
        </g>
      </svg>
    </section>

    <section class="slide">
      <p class="eyebrow">FRAMEWORK study</p>
      <h2>Bone density keeps rising through three years of treatment</h2>
      <div class="row fill">
        <figure
          class="wide"
          data-line-chart
          data-ticks="-2,0,2,4,6,8"
          data-labels="Start,Year 1,Year 2,Year 3"
        >
          <data value="0,2.6,4.1,5.2,6.1,6.8,7.4">Osteva 150 mg</data>
          <data value="0,0.2,0.1,-0.2,-0.5,-0.8,-1.1">Placebo</data>
        </figure>
        <div class="column">
          <div class="card filled">
            <p class="figure">+7.4%</p>
            <p>at the lumbar spine</p>
          </div>
          <div class="card">
            <p class="figure">+4.6%</p>
            <p>at the hip</p>
          </div>
        </div>
      </div>
      <small>Mean change in lumbar bone mineral density (%). 2,980 women after menopause.</small>
    </section>

    <section class="slide">
      <p class="eyebrow">Fracture outcomes</p>
      <h2>Fewer fractures at the sites that cost independence</h2>
      <div class="row fill">
        <div class="bars wide">
          <h3>New vertebral fracture</h3>
          <p class="bar" style="--value: 43%">Osteva <b>4.3%</b></p>
          <p class="bar comparator" style="--value: 96%">Placebo <b>9.6%</b></p>
          <h3>Hip fracture, age 75 or older</h3>
          <p class="bar" style="--value: 34%">Osteva <b>3.4%</b></p>
          <p class="bar comparator" style="--value: 57%">Placebo <b>5.7%</b></p>
        </div>
        <div class="column">
          <div class="card filled">
            <p class="figure">55%</p>
            <p>fewer vertebral fractures</p>
          </div>
          <div class="card">
            <p class="figure">40%</p>
            <p>fewer hip fractures</p>
          </div>
        </div>
      </div>
      <small>Patients with a fracture over three years. All received calcium and vitamin D.</small>
    </section>

    <section class="slide">
      <p class="eyebrow">Dosing</p>
      <h2>The same date, every month</h2>
      <div class="row">
        <div class="card top-aligned">
          <b class="step-number">1</b>
          <h3>On waking</h3>
          <p>Swallow one tablet with a full glass of plain water.</p>
        </div>
        <div class="card top-aligned">
          <b class="step-number">2</b>
          <h3>Stay upright</h3>
          <p>Sit, stand or walk for the next 30 minutes.</p>
        </div>
        <div class="card top-aligned">
          <b class="step-number">3</b>
          <h3>Then eat</h3>
          <p>Take calcium and other medicines after breakfast.</p>
        </div>
      </div>
      <div class="row fill">
        <div class="card filled">
          <p class="figure">12</p>
          <p>tablets a year, in place of 52</p>
        </div>
        <div class="card">
          <h3>Before starting</h3>
          <p>Correct low calcium. Do not use when eGFR is under 30.</p>
        </div>
      </div>
    </section>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Glycora in heart patients</title>
    <link rel="stylesheet" href="../tensora-core-story/assets/theme.css" />
    <script src="../tensora-core-story/assets/charts.js"></script>
  </head>
  <body class="glycora">
    <section class="slide cover">
      <h1>Glycora</h1>
      <p class="subtitle">Glucose control with the heart in mind</p>
      <p class="cover-button">See the results</p>
      <svg class="illustration" viewBox="0 0 420 400" aria-hidden="true">
        <path d="M220 385C90 295 40 225 40 155a95 95 0 0 1 180-42 95 95 0 0 1 180 42c0 70-50 140-180 230z" />
        <path d="M92 215h66l26-62 48 124 30-84 16 22h70" fill="none" stroke="var(--dark)" stroke-width="16" />
      </svg>
    </section>

    <section class="slide">
      <p class="eyebrow">The unmet need</p>
      <h2>3 in 10 adults with type 2 diabetes already have heart disease</h2>
      <div class="row fill">
        <figure class="wide" data-pictogram="3" aria-label="3 of 10 patients"></figure>
        <div class="column">
          <div class="card">
            <p class="figure">2.4×</p>
            <p>the risk of heart failure</p>
          </div>
          <div class="card">
            <p class="figure">48%</p>
            <p>have no symptoms at diagnosis</p>
          </div>
        </div>
      </div>
      <small>CORDIA survey of 8,900 adults in outpatient care.</small>
    </section>

    <section class="slide">
      <p class="eyebrow">GUARD-Heart study</p>
      <h2>HbA1c falls within three months and stays down for a year</h2>
      <div class="row fill">
        <figure
          class="wide"
          data-line-chart
          data-ticks="6.5,7,7.5,8,8.5"
          data-labels="Start,Month 3,Month 6,Month 9,Month 12"
        >
          <data value="8.3,7.6,7.15,7,6.92,6.9,6.88,6.9,6.9">Glycora 10 mg</data>
          <data value="8.3,8,7.8,7.7,7.7,7.72,7.76,7.8,7.84">Standard care</data>
        </figure>
        <div class="column">
          <div class="card filled">
            <p class="figure">−1.4</p>
            <p>points of HbA1c at month 12</p>
          </div>
          <div class="card">
            <p class="figure">−3.2 kg</p>
            <p>mean change in body weight</p>
          </div>
        </div>
      </div>
      <small>Mean HbA1c (%). Randomised study of 4,120 adults with heart disease.</small>
    </section>

    <section class="slide">
      <p class="eyebrow">Heart outcomes</p>
      <h2>Fewer cardiac events and fewer days in hospital</h2>
      <div class="row fill">
        <div class="bars wide">
          <h3>Major cardiac event</h3>
          <p class="bar" style="--value: 75%">Glycora <b>9.8%</b></p>
          <p class="bar comparator" style="--value: 95%">Standard care <b>12.4%</b></p>
          <h3>Admission for heart failure</h3>
          <p class="bar" style="--value: 40%">Glycora <b>5.2%</b></p>
          <p class="bar comparator" style="--value: 61%">Standard care <b>7.9%</b></p>
        </div>
        <div class="column">
          <div class="card">
            <p class="figure">21%</p>
            <p>lower relative risk of a major event</p>
          </div>
          <div class="card filled">
            <p class="figure">34%</p>
            <p>fewer admissions for heart failure</p>
          </div>
        </div>
      </div>
      <small>Patients with an event over three years. GUARD-Heart extension.</small>
    </section>

    <section class="slide">
      <p class="eyebrow">Kidney outcomes</p>
      <h2>Most patients keep their kidney function over three years</h2>
      <div class="row fill">
        <div class="card centered">
          <b class="ring" style="--value: 88%">88%</b>
          <h3>Stable eGFR</h3>
          <p>against 74% on standard care</p>
        </div>
        <div class="card centered">
          <b class="ring" style="--value: 81%">81%</b>
          <h3>No albuminuria</h3>
          <p>against 66% on standard care</p>
        </div>
        <div class="card centered">
          <b class="ring" style="--value: 93%">93%</b>
          <h3>Same dose</h3>
          <p>with no adjustment for renal function</p>
        </div>
      </div>
      <small>Prespecified renal analysis of GUARD-Heart.</small>
    </section>

    <section class="slide">
      <p class="eyebrow">Safety</p>
      <h2>A low rate of hypoglycaemia</h2>
      <table class="fill">
        <tr>
          <th>Adverse reaction</th>
          <th>Glycora 10 mg</th>
          <th>Standard care</th>
        </tr>
        <tr>
          <td>Severe hypoglycaemia</td>
          <td>0.4%</td>
          <td>2.1%</td>
        </tr>
        <tr>
          <td>Nausea</td>
          <td>4.2%</td>
          <td>3.8%</td>
        </tr>
        <tr>
          <td>Urinary infection</td>
          <td>5.6%</td>
          <td>4.1%</td>
        </tr>
        <tr>
          <td>Dehydration</td>
          <td>1.3%</td>
          <td>0.9%</td>
        </tr>
        <tr>
          <td>Stopped treatment</td>
          <td>3.0%</td>
          <td>4.4%</td>
        </tr>
      </table>
      <p class="callout"><b>Not for type 1 diabetes.</b> Pause during acute illness and before surgery.</p>
    </section>
  </body>
</html>

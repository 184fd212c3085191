<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Glycora dosing guide</title>
    <link rel="stylesheet" href="../tensora-core-story/assets/theme.css" />
  </head>
  <body class="glycora">
    <section class="slide cover">
      <h1>Glycora</h1>
      <p class="subtitle">Dosing guide for adults with type 2 diabetes</p>
      <p class="dedication">One tablet each morning, with or without food</p>
      <svg class="illustration" viewBox="0 0 420 400" aria-hidden="true">
        <circle cx="300" cy="140" r="100" opacity="0.55" />
        <path d="M250 90l100 100" stroke="var(--accent)" stroke-width="12" />
        <circle cx="170" cy="265" r="130" />
        <path d="M100 335l140-140" stroke="var(--dark)" stroke-width="14" />
      </svg>
    </section>

    <section class="slide">
      <p class="eyebrow">Titration</p>
      <h2>Three steps to the right dose</h2>
      <div class="row">
        <div class="card top-aligned">
          <b class="step-number">1</b>
          <p class="figure">5 mg</p>
          <h3>Start</h3>
          <p>Once a day for the first four weeks.</p>
        </div>
        <div class="card top-aligned">
          <b class="step-number">2</b>
          <p class="figure">10 mg</p>
          <h3>Maintain</h3>
          <p>The usual dose, from week five.</p>
        </div>
        <div class="card top-aligned">
          <b class="step-number">3</b>
          <p class="figure">20 mg</p>
          <h3>Intensify</h3>
          <p>If HbA1c is above target at week 12.</p>
        </div>
      </div>
      <div class="row fill">
        <div class="card filled">
          <p class="figure">8 in 10</p>
          <p>reach their target on 10 mg</p>
        </div>
        <div class="card">
          <h3>Missed a dose?</h3>
          <p>Take it the same day. Never take two doses together.</p>
        </div>
      </div>
    </section>

    <section class="slide">
      <p class="eyebrow">Special populations</p>
      <h2>Adjust for kidney function</h2>
      <table class="fill">
        <tr>
          <th>eGFR (mL/min/1.73 m²)</th>
          <th>Starting dose</th>
          <th>Maximum</th>
          <th>Check eGFR</th>
        </tr>
        <tr>
          <td>60 or above</td>
          <td>5 mg</td>
          <td>20 mg</td>
          <td>Yearly</td>
        </tr>
        <tr>
          <td>45 to 59</td>
          <td>5 mg</td>
          <td>10 mg</td>
          <td>Twice a year</td>
        </tr>
        <tr>
          <td>30 to 44</td>
          <td>5 mg</td>
          <td>5 mg</td>
          <td>Quarterly</td>
        </tr>
        <tr>
          <td>Under 30</td>
          <td>Do not start</td>
          <td>Stop</td>
          <td>Refer</td>
        </tr>
      </table>
      <p class="callout">No adjustment is needed for age or mild liver impairment.</p>
    </section>

    <section class="slide">
      <p class="eyebrow">Counselling</p>
      <h2>What to tell your patient</h2>
      <div class="row fill">
        <div class="card top-aligned">
          <b class="step-number">1</b>
          <h3>Drink enough water</h3>
          <p>Especially in hot weather and during the first month.</p>
        </div>
        <div class="card top-aligned">
          <b class="step-number">2</b>
          <h3>Pause on sick days</h3>
          <p>Restart after two days of eating and drinking normally.</p>
        </div>
      </div>
      <div class="row fill">
        <div class="card top-aligned">
          <b class="step-number">3</b>
          <h3>Watch for low sugar</h3>
          <p>The risk is higher with insulin or a sulfonylurea.</p>
        </div>
        <div class="card top-aligned">
          <b class="step-number">4</b>
          <h3>Return at week 12</h3>
          <p>For HbA1c, kidney function and a review of the dose.</p>
        </div>
      </div>
    </section>
  </body>
</html>

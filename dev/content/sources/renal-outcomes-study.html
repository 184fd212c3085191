<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Renal outcomes study</title>
    <link rel="stylesheet" href="../tensora-core-story/assets/theme.css" />
    <script src="../tensora-core-story/assets/charts.js"></script>
    <style>
      body {
        font-size: 18px;
        line-height: 1.5;
      }
      .slide {
        width: 794px;
        height: 1122px;
      }
      h1 {
        font-size: 76px;
      }
      .cover::after {
        top: 60px;
      }
      h3 {
        margin-bottom: -12px;
        font-size: 22px;
      }
      .card {
        justify-content: flex-start;
        padding: 22px 20px;
      }
      .figure {
        font-size: 46px;
      }
    </style>
  </head>
  <body class="tensora">
    <section class="slide cover">
      <p class="eyebrow" style="margin: 210px 0 0">Tensora clinical summary</p>
      <h1>Renal outcomes study</h1>
      <p class="dedication">
        STEADY-Renal: two years of Tensora in adults with hypertension and chronic kidney disease
      </p>
      <svg class="illustration" viewBox="0 0 420 400" aria-hidden="true">
        <rect x="8" y="250" width="78" height="118" rx="14" opacity="0.35" />
        <rect x="116" y="178" width="78" height="190" rx="14" opacity="0.55" />
        <rect x="224" y="102" width="78" height="266" rx="14" opacity="0.75" />
        <rect x="332" y="14" width="78" height="354" rx="14" opacity="0.95" />
      </svg>
    </section>

    <section class="slide">
      <p class="eyebrow">STEADY-Renal</p>
      <h2>Design and patients</h2>
      <p>
        High blood pressure speeds the loss of kidney function, and pressure that escapes control overnight
        does the most harm. The study asked whether 24-hour control with Tensora slows that loss.
      </p>
      <div class="row">
        <div class="card">
          <p class="figure">1,126</p>
          <p>adults randomised</p>
        </div>
        <div class="card">
          <p class="figure">48</p>
          <p>centres</p>
        </div>
        <div class="card">
          <p class="figure">24</p>
          <p>months of follow-up</p>
        </div>
      </div>
      <h3>Methods</h3>
      <p>
        Adults with systolic pressure of 140 mmHg or more, albuminuria and an eGFR of at least 30 received
        Tensora 40 mg or standard care, double-blind. The primary endpoint was the change in eGFR at month 24.
        A renal event was a 40% fall in eGFR, dialysis or renal death.
      </p>
      <table class="fill">
        <tr>
          <th>At baseline</th>
          <th>Tensora (564)</th>
          <th>Standard care (562)</th>
        </tr>
        <tr>
          <td>Mean age</td>
          <td>63 years</td>
          <td>64 years</td>
        </tr>
        <tr>
          <td>Women</td>
          <td>46%</td>
          <td>45%</td>
        </tr>
        <tr>
          <td>Systolic pressure</td>
          <td>154 mmHg</td>
          <td>153 mmHg</td>
        </tr>
        <tr>
          <td>Mean eGFR</td>
          <td>58</td>
          <td>58</td>
        </tr>
        <tr>
          <td>Type 2 diabetes</td>
          <td>41%</td>
          <td>42%</td>
        </tr>
      </table>
    </section>

    <section class="slide">
      <p class="eyebrow">STEADY-Renal</p>
      <h2>Results</h2>
      <h3>Mean eGFR (mL/min/1.73 m²)</h3>
      <figure
        class="fill"
        data-line-chart
        data-ticks="50,52,54,56,58"
        data-labels="Start,Month 6,Month 12,Month 18,Month 24"
      >
        <data value="58,56.6,55.8,55,54.2">Tensora 40 mg</data>
        <data value="58,56.4,54.7,53,51.4">Standard care</data>
      </figure>
      <div class="row">
        <div class="card filled">
          <p class="figure">42%</p>
          <p>slower loss of eGFR</p>
        </div>
        <div class="card">
          <p class="figure">7.1%</p>
          <p>had a renal event, against 12.4%</p>
        </div>
        <div class="card">
          <p class="figure">2.4%</p>
          <p>stopped for a side effect, against 5.8%</p>
        </div>
      </div>
      <h3>Conclusion</h3>
      <p>
        Tensora slowed the loss of kidney function in patients with and without diabetes. Raised potassium was
        more frequent than with standard care (3.2% against 2.1%). Patients with an eGFR under 30 were not
        studied.
      </p>
    </section>
  </body>
</html>

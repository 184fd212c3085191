<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Tolerability</title>
    <link rel="stylesheet" href="assets/theme.css" />
  </head>
  <body class="tensora">
    <section class="slide">
      <p class="eyebrow">Safety</p>
      <h2>Tolerability close to placebo</h2>
      <table class="fill">
        <tr>
          <th>Adverse reaction</th>
          <th>Tensora 40 mg</th>
          <th>Standard care</th>
          <th>Placebo</th>
        </tr>
        <tr>
          <td>Dizziness</td>
          <td>3.1%</td>
          <td>4.8%</td>
          <td>2.6%</td>
        </tr>
        <tr>
          <td>Dry cough</td>
          <td>1.2%</td>
          <td>7.9%</td>
          <td>1.1%</td>
        </tr>
        <tr>
          <td>Ankle swelling</td>
          <td>0.9%</td>
          <td>5.4%</td>
          <td>0.8%</td>
        </tr>
        <tr>
          <td>Raised potassium</td>
          <td>1.8%</td>
          <td>1.6%</td>
          <td>0.6%</td>
        </tr>
        <tr>
          <td>Stopped treatment</td>
          <td>2.2%</td>
          <td>6.1%</td>
          <td>2.0%</td>
        </tr>
      </table>
      <p class="callout"><b>Do not use in pregnancy.</b> Check potassium and creatinine after two weeks.</p>
    </section>
  </body>
</html>

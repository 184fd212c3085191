<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>24-hour control</title>
    <link rel="stylesheet" href="assets/theme.css" />
  </head>
  <body class="tensora">
    <section class="slide cover">
      <h1>Tensora</h1>
      <p class="subtitle">24-hour control, <span data-callora-field="doctor.name">once a day</span></p>
      <p class="dedication">Prepared for <span data-callora-field="doctor.clinic">your practice</span></p>
      <p class="cover-button">See the study</p>
      <svg class="illustration" viewBox="0 0 420 400" aria-hidden="true">
        <rect x="8" y="250" width="78" height="118" rx="14" opacity="0.35" />
        <rect x="116" y="178" width="78" height="190" rx="14" opacity="0.55" />
        <rect x="224" y="102" width="78" height="266" rx="14" opacity="0.75" />
        <rect x="332" y="14" width="78" height="354" rx="14" opacity="0.95" />
      </svg>
    </section>
  </body>
</html>

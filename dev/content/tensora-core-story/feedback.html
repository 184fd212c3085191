<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Summary and feedback</title>
    <link rel="stylesheet" href="assets/theme.css" />
  </head>
  <body class="tensora">
    <section class="slide cover">
      <h2>Thank you, <span data-callora-field="doctor.name">Doctor</span></h2>
      <p class="subtitle" style="font-size: 34px; line-height: 1.6">
        Control for a full 24 hours<br />Protection for the kidneys<br />One tablet a day
      </p>
      <p class="cover-button">Share your view</p>
      <svg class="illustration" viewBox="0 0 420 400" aria-hidden="true">
        <path
          d="M110 90h250a44 44 0 0 1 44 44v150a44 44 0 0 1-44 44H210l-76 64v-64h-24a44 44 0 0 1-44-44V134a44 44 0 0 1 44-44z"
        />
        <path d="M165 212l48 48 94-100" fill="none" stroke="var(--dark)" stroke-width="24" />
      </svg>
    </section>
  </body>
</html>

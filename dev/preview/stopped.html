<!doctype html>
<!-- The device without the app's process. Tests configure the device here before a launch. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Callora is stopped</title>
    <link rel="icon" href="/favicon.svg" />
  </head>
  <body>
    <a href="/">Start Callora</a>
    <script type="module" src="./device/testInterface.ts"></script>
  </body>
</html>

<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1"
    />
    <title>Emberfly</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #f4ece4;
      }
      #root {
        display: flex;
      }
      @font-face {
        font-family: DMSans-Regular;
        src: url(/assets/src/assets/fonts/DMSans-Regular.ttf);
      }
      @font-face {
        font-family: DMSans-Medium;
        src: url(/assets/src/assets/fonts/DMSans-Medium.ttf);
      }
      @font-face {
        font-family: DMSans-Bold;
        src: url(/assets/src/assets/fonts/DMSans-Bold.ttf);
      }
      @font-face {
        font-family: Ionicons;
        src: url(/assets/node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // "/?release" loads the production bundle, for tests and timings.
      const isDev = !new URLSearchParams(location.search).has('release');
      const script = document.createElement('script');
      script.src = `/dev/preview/index.bundle?platform=web&dev=${isDev}&minify=false`;
      document.body.append(script);
    </script>
  </body>
</html>

<!doctype html>
<html lang="ja">
  <head>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>港町新聞</title>
    <style>
      body {
        max-width: 40em;
        margin: auto;
        padding: 1em;
        font: 18px/1.8 sans-serif;
      }
      nav {
        display: flex;
        gap: 1.5em;
      }
    </style>
  </head>
  <body>
    <nav><a href="#society">社会</a><a href="#economy">経済</a><a href="#weather">天気</a></nav>
    <article>
      <h1>駅の近くに新しい図書館</h1>
      <p id="lead">今日は新しい本を読みます。</p>
      <p>
        市は<a href="#library">図書館</a
        >を来月<b>20日</b>に開くと発表しました。約十万冊の本を取り扱い、夜九時まで利用できます。
      </p>
      <p>台風の影響で工事が遅れていましたが、先週すべて終わりました。</p>
    </article>
  </body>
</html>

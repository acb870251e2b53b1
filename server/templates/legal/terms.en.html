<p>Vikha is a guide to historical places and a passport for your visits. By using it you accept these terms.</p>
<h2>The guide</h2>
<p>
  Our texts are model-written and have not yet been reviewed by a historian, so they may contain mistakes. Each place
  lists its sources. The texts are for your personal use; photos belong to their authors, under the licence shown beside
  each one.
</p>
<h2>Travelling safely</h2>
<p>
  A place in Vikha may be closed, restricted or dangerous to reach, including through war. Access notes can be out of
  date, and pins can be approximate. Check official travel advice and local rules before you go.
</p>
<h2>Your account</h2>
<p>
  Your notes and photos remain yours, and you allow us to store them so that we can show them to you. Don’t upload
  anything unlawful, impersonate anyone or disrupt the service; we may close an account that does. You can
  <a href="/account-deletion?lang=en">delete your account</a> at any time.
</p>
<h2>Premium</h2>
<ul>
  <li>Free journeys are complete, with every travel and progress feature.</li>
  <li>
    Premium is an optional monthly or yearly subscription. It opens all other journeys, including those added while you
    subscribe. The price is shown before you buy.
  </li>
  <li>It renews automatically until you cancel it in your app store, which also handles payments and refunds.</li>
  <li>
    After you cancel, access lasts to the end of the paid period. Premium journeys then lock again, and your visits,
    notes and photos stay.
  </li>
</ul>
<h2>Changes and liability</h2>
<p>
  We may correct, add or withdraw content, and we publish any change to these terms on this page. Vikha is provided as
  it is, without a promise that it is always available or free of errors. Nothing here limits your rights under consumer
  law.
</p>

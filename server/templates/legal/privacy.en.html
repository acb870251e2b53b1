<p>
  You can read Vikha without an account. If you sign in, we keep what your passport needs. We show no advertising, run
  no analytics of our own and sell no data.
</p>
<h2>What we store</h2>
<ul>
  <li>Your e-mail address, your language and the display name that you choose.</li>
  <li>If you sign in with Google, the identifier of your Google account.</li>
  <li>Your saved places, and your visits with their dates, notes and photos.</li>
  <li>Your subscription’s plan, status, expiry date and store identifier. We never see your payment details.</li>
  <li>Your sign-in sessions, and your public link if you create one.</li>
</ul>
<p>
  We use these to sign you in and to keep your passport the same on all your devices. Your IP address and e-mail address
  are also used to limit repeated requests.
</p>
<h2>Location</h2>
<p>
  Location access is optional, and your phone’s position is never sent to us. A visit records only whether you confirmed
  being at the place. If you choose a point on the map to search around, that point is sent for the search and is not
  stored.
</p>
<h2>Notes and photos</h2>
<p>
  No other user can see them. Photos are kept in private storage, without their location or camera details, and open
  only through short-lived links issued to you, or in your own export.
</p>
<h2>Your public link</h2>
<p>
  Anyone who has the link sees your display name, journey titles and counts. It never shows places, dates, notes or
  photos. You can revoke it in the app at any time.
</p>
<h2>Other companies</h2>
<ul>
  <li>
    Maps come from Google Maps, which receives your IP address, details of your device and the area that you view.
    <a href="https://policies.google.com/privacy?hl=en">Google’s privacy policy</a> covers this and Google sign-in.
  </li>
  <li>Sign-in messages pass through our mail server and your e-mail provider.</li>
  <li>Payments are handled by the store from which you installed the app.</li>
</ul>
<h2>Your choices</h2>
<p>
  We keep your data until you delete it. In the app you can edit or delete any visit, export your visits, notes, saved
  places and photos as one archive, and <a href="/account-deletion?lang=en">delete your account</a>. A deleted
  visit or saved place leaves a marker, so that your other devices remove it too, until you delete your account. A revoked
  link is kept for 30 days, and backups keep copies until they expire.
</p>

<p>Deleting your Vikha account cannot be undone. To keep a copy of your data, export it from Settings first.</p>
<h2>In the app</h2>
<ol>
  <li>Sign in, and open Settings from Journeys or Passport.</li>
  <li>Choose “Delete account” and confirm.</li>
</ol>
<h2>Without the app</h2>
<p>Write to the address below from the e-mail address of your account, and ask us to delete it.</p>
<p>If Settings shows no e-mail address, we cannot identify you by e-mail, so delete the account in the app.</p>
<h2>What is deleted</h2>
<p>
  Your account, visits, notes, saved places and public link are deleted at once, and you are signed out on every device.
  Your photos are erased from storage shortly afterwards. Copies in backups remain until those backups expire.
</p>
<h2>Cancel Premium separately</h2>
<p>
  Deleting your account does not cancel a subscription. Cancel it in the App Store or Google Play, or the store will
  keep charging you.
</p>

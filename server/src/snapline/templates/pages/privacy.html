{% extends "pages/legal.html" %}
{% block title %}Privacy{% endblock %}
{% block sections %}
<p class="muted">Snapline has no ads and no analytics, and doesn’t sell your data.</p>

<h2>What we store</h2>
<ul>
  <li>Your name, email address, a hash of your password, and your Apple or Google account ID if you sign in with one.</li>
  <li>Your projects, photos, captions, tags, markups and reports, with who did what and when.</li>
  <li>The time, position, heading and elevation of each photo. The app reads your location only while you use it.</li>
  <li>Your company name, contact line and logo, your plan, and the addresses that you invite or give a seat to. We never see your payment details.</li>
  <li>The access tokens of the drives that you connect.</li>
</ul>
<p>Photos, reports, logos, exports and drive tokens are encrypted in storage, and the app reaches us over an encrypted connection. On your phone, photos stay in the app’s private storage and never enter the camera roll.</p>

<h2>Who sees it</h2>
<ul>
  <li>A project’s members see its photos and who took them. Its Owner and Admins also see members’ email addresses.</li>
  <li>Anyone who has a report or gallery link sees what it shows, including the positions in the stamps.</li>
  <li>Anyone who has a copy of a photo or report can check whether we hold the same file, and when it was taken and received. That check names no person, project or place.</li>
</ul>

<h2>Other companies</h2>
<ul>
  <li>Google Drive, Dropbox, OneDrive and SharePoint receive a project’s files only when someone on it sends them there.</li>
  <li>Our mail provider handles the emails that we send.</li>
  <li>When the app crashes or an upload keeps failing, it can send Bugsnag the error and your phone’s model and system version. Bugsnag sees your IP address. It gets no photos, positions, names or email addresses.</li>
</ul>

<h2>How long we keep it</h2>
<ul>
  <li>A deleted photo or project can be restored for 30 days. Then it’s erased.</li>
  <li>You can export your data on any plan, under Account. The export is erased after 7 days.</li>
  <li>Deleting your account signs you out everywhere at once. Your profile and your own projects are erased within 30 days.</li>
  <li>Photos that you took in other people’s projects stay with those teams, under “Former member”. PDFs that were already made there, and copies in drives, don’t change.</li>
</ul>
{% endblock %}

{% extends "pages/legal.html" %}
{% block title %}Terms of use{% endblock %}
{% block sections %}
<p class="muted">What you can expect from Snapline, and what we expect from you.</p>

<h2>Your photos</h2>
<p>We claim no ownership of your photos or reports. We store and process them only to run Snapline for you and your team.</p>
<p>A photo belongs to its project. It stays there when you leave the project or delete your account, unless the project is your own.</p>

<h2>What a stamp shows</h2>
<p>A stamp shows the time, position, heading and elevation that the phone reported. A photo’s SHA-256 hash proves that the file hasn’t changed since we received it. It doesn’t prove that the phone’s clock or GPS was right.</p>
<p>Until a photo has uploaded, the phone has the only copy. Removing the app removes that copy.</p>

<h2>Plans</h2>
<table>
  <tr><th scope="col">Plan</th><th scope="col">Projects</th><th scope="col">Storage</th><th scope="col">Monthly reports</th></tr>
  {% for tier, limits in tiers.TIER_LIMITS.items() %}
  <tr>
    <th scope="row">{{ tier | capitalize }}</th>
    <td>{{ "No limit" if limits.project_count is none else limits.project_count }}</td>
    <td>{{ "No limit" if limits.storage_bytes is none else limits.storage_bytes | filesizeformat | replace(".0", "") }}</td>
    <td>{{ "No limit" if limits.monthly_report_count is none else limits.monthly_report_count }}</td>
  </tr>
  {% endfor %}
</table>
<ul>
  <li>Projects and storage count toward the plan of the project’s Owner. Being invited costs nothing. The paid plans include search.</li>
  <li>Over a limit, or after a paid plan ends, everything stays readable and exportable. New photos that don’t fit wait on the phone.</li>
  <li>Each account can try {{ tiers.TRIAL_TIER | capitalize }} once, free for {{ tiers.TRIAL_DURATION.days }} days. The trial takes no payment details, and returns to Free by itself.</li>
  <li>Prices are per seat and per month. With {{ tiers.TEAM_DISCOUNT_MIN_SEAT_COUNT }} seats or more, each costs {{ tiers.TEAM_DISCOUNT_PERCENT }}% less.</li>
  <li>A plan that you buy in an app store renews every month until you cancel it in that store, which also handles refunds. Deleting your account doesn’t cancel it.</li>
</ul>

<h2>Your part</h2>
<ul>
  <li>Upload only what you have the right to photograph and share.</li>
  <li>Keep your password to yourself. Anyone who has a link that you shared can open it until it’s revoked or expires.</li>
  <li>Snapline can be unavailable at times. Export the records that you’re required to keep.</li>
</ul>
{% endblock %}

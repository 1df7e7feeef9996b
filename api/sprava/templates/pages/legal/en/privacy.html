{% extends "pages/layout.html" %}

{% block title %}{{ translate("pages.privacy") }}{% endblock %}

{% block content %}
<p class="lead">What Sprava stores about you, who can see it and how to erase it.</p>

<div class="card">
  <ul>
    <li>Other users never see your email address.</li>
    <li>There are no ads, analytics or trackers, and we do not sell data.</li>
    <li>You can delete your account yourself at any time.</li>
  </ul>
</div>

<h2>What we store and why</h2>
<ul>
  <li><strong>Email address</strong>, to send you codes, notices about your account, and summaries of what you have not read. You can turn the summaries off.</li>
  <li><strong>Profile:</strong> name, city, language, roles and, if you add them, a photo, bio, skills and portfolio.</li>
  <li><strong>What you do here:</strong> listings, offers, applications, projects, bookings, reviews, messages and whether they were read, favorites, saved searches, notifications and their settings, blocks and reports.</li>
  <li><strong>Photos you choose to upload.</strong> We remove their metadata, including location.</li>
  <li><strong>Technical data:</strong> a record of each sign-in, your device’s platform and push token if notifications are on, and your IP address, to limit abuse.</li>
</ul>
<p>We do not collect your device’s location, your contacts or payment details.</p>

<h2>Who can see it</h2>
<ul>
  <li><strong>Signed-in users</strong> see your profile, public listings and reviews. A profile or listing photo opens for anyone who has its link.</li>
  <li><strong>Only the other party</strong> sees your private orders, offers, applications, projects, bookings and messages, chat photos included. Messages are not end-to-end encrypted.</li>
  <li><strong>Moderators</strong> see a copy of each reported item, the reason and who reported it. They do not see the rest of a conversation.</li>
  <li><strong>Our hosting and email providers</strong> handle data only to run the service. We disclose it to the authorities only where the law requires.</li>
</ul>

<h2>How long we keep it</h2>
<p>Your content stays until you delete your account. A listing that you delete is hidden, but stays in the history of the deals made on it. A photo that nothing uses is erased once it is 30 days old. Notifications are erased after 180 days.</p>
<p>A sign-in lasts 90 days. Records of emailed codes and the IP address counters are erased within two hours. The copies that prevent a form from being sent twice are erased after 7 days. Server logs hold no codes or message text.</p>
<p>The app keeps recent content and unsent drafts on your phone so that it works offline. Signing out erases them.</p>

<h2>When you delete your account</h2>
<p>We immediately erase your email address, profile, photos (in chats too), listing descriptions, the text of your offers, applications and reviews, and your favorites, saved searches, notifications and sign-ins. This remains:</p>
<ul>
  <li>The text of messages you sent, shown to their recipients as from “Deleted user”.</li>
  <li>Listing titles with your name removed, their cities, dates and prices, the status of your deals, and the stars you gave in reviews.</li>
  <li>Reports, with the copy of the reported content. A copy of your content includes your name and its photos.</li>
  <li>What other people wrote to you.</li>
  <li>For up to a day, single words of your listings in the search dictionary, with no link to you.</li>
</ul>

<h2>Your rights</h2>
<p>You can correct your data in the app, and delete your account in Settings or <a href="/account-deletion?language=en">on this site</a>. To ask for a copy of your data or object to its use, write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>. Sprava is not for anyone under 18.</p>
{% endblock %}

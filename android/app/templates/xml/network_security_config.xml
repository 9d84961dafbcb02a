<?xml version="1.0" encoding="utf-8"?>
<!--
  Lasers speak only HTTP, at an address that the user can edit, and this file cannot express an
  address range. So cleartext is permitted here, refused for the backend, and limited to the local
  network by src/native/laserTransport.ts. Gradle fills in the backend's host from .env.
-->
<network-security-config>
    <base-config cleartextTrafficPermitted="true" />
    <domain-config cleartextTrafficPermitted="false">
        <domain includeSubdomains="true">${apiHost}</domain>
    </domain-config>
</network-security-config>

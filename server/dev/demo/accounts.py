from dataclasses import dataclass


@dataclass(frozen=True)
class DemoAccount:
    subject: str
    full_name: str
    description: str


DEMO_ACCOUNTS = [
    DemoAccount("layla", "Layla Haddad", "Resident, with rent due and a renewal offer"),
    DemoAccount("hamad", "Hamad Al Suwaidi", "Prospect, looking for a home"),
    DemoAccount("arjun", "Arjun Menon", "Applicant, under review"),
    DemoAccount("maya", "Maya Fernandes", "Approved, with the deposit to pay"),
    DemoAccount("ana", "Ana Costa", "Resident, moving out"),
    DemoAccount("daniel", "Daniel Okafor", "Former resident, with a settlement"),
    DemoAccount("noura", "Noura Rashid", "Staff, all three communities"),
    DemoAccount("omar", "Omar Saleh", "Staff, Creek Residences"),
]
